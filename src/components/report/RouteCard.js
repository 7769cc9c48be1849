import { useNavigation } from "@react-navigation/native";
import { sum } from "d3-array";
import { useRef, useState } from "react";
import { useFormat } from "../../hooks/useFormat.js";
import { mapProvider } from "../../services/device/map.js";
import { countOf } from "../../utils/format.js";
import { AppText } from "../AppText.js";
import { Button } from "../Button.js";
import { RouteChart } from "../charts/RouteChart.js";
import { ConfirmModal } from "../ConfirmModal.js";
import { FoldCard } from "./FoldCard.js";
import { PIN_KINDS, RouteLegend } from "./RouteLegend.js";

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

/** A sentence, or nothing for a route without pins. */
const pinsInWords = ({ pins }) => {
  const events = Object.entries(PIN_KINDS).flatMap(([kind, { noun }]) => {
    const count = sum(pins, (pin) => (pin.kind === kind ? pin.count : 0));
    return count > 0 ? countOf(count, noun) : [];
  });
  return events.length > 0 ? `Pins mark ${events.join(" and ")}.` : "";
};

export const RouteCard = ({ trip, route, stretches, onStretch }) => {
  const format = useFormat();
  const provider = mapProvider();
  const pins = pinsInWords(route);
  return (
    <FoldCard icon="map-marker-path" title="Route" label="Route drawing">
      <RouteChart
        route={route}
        stretches={stretches}
        onStretch={onStretch}
        summary={`The route of ${format.distance(trip.distanceKm)}, coloured by phase. ${pins}`.trim()}
      />
      <RouteLegend route={route} hasStretches={stretches.length > 0} />
      <AppText variant="caption">Drawn on this phone, with no map service.</AppText>
      {provider ? <ShowOnMap tripId={trip.id} provider={provider} /> : null}
    </FoldCard>
  );
};
