import { useNavigation } from "@react-navigation/native";
import { sum } from "d3-array";
import { useRef, useState } from "react";
import { useFormat } from "../../hooks/useFormat.js";
import { mapProvider } from "../../services/device/map.js";
import { countOf } from "../../utils/format.js";
import { Button } from "../Button.js";
import { RouteChart } from "../charts/RouteChart.js";
import { ConfirmModal } from "../ConfirmModal.js";
import { ChartCard } from "./ChartCard.js";
import { RouteLegend } from "./RouteLegend.js";

const ShowOnMap = ({ tripId, provider }) => {
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const agreed = useRef(false);
  const ask = () => {
    agreed.current = false;
    setAsking(true);
  };
  return (
    <>
      <Button title="Show on map" icon="map-outline" kind="secondary" onPress={ask} />
      <ConfirmModal
        visible={asking}
        title="Show on map?"
        message={`${provider} provides the map, and will see the area that you look at.`}
        confirmTitle="Open the map"
        onConfirm={() => (agreed.current = true)}
        onClose={() => setAsking(false)}
        onHidden={() => agreed.current && navigation.navigate("RouteMap", { tripId })}
      />
    </>
  );
};

export const RouteCard = ({ trip, route }) => {
  const format = useFormat();
  const provider = mapProvider();
  const pinned = (kind) => sum(route.pins, (pin) => (pin.kind === kind ? pin.count : 0));
  const events = `${countOf(pinned("stop"), "stop")} and ${countOf(pinned("harsh"), "harsh move")}`;
  return (
    <ChartCard title="Route" takeaway={`Pins mark ${events}. Drawn on this phone, with no map service.`}>
      <RouteChart
        route={route}
        summary={`The route of ${format.distance(trip.distanceKm)}, coloured by phase, with ${events}.`}
      />
      <RouteLegend route={route} />
      {provider ? <ShowOnMap tripId={trip.id} provider={provider} /> : null}
    </ChartCard>
  );
};
