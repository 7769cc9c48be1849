import { useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { titleOf } from "../../constants/tripTitles.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useStored } from "../../hooks/useStored.js";
import { AppText } from "../AppText.js";
import { Button } from "../Button.js";
import { Card } from "../Card.js";
import { LinkRow } from "../InfoRow.js";
import { Loaded } from "../StateView.js";
import { whenOf } from "../trips/tripWords.js";

const FIRST_ROWS = 3;
const MORE_ROWS = 20;

/** Up to `limit` trips after the trip `after`, and a button that puts the next ones in its own place. */
const TripRows = ({ after, limit }) => {
  const navigation = useNavigation();
  const format = useFormat();
  const [showsMore, setShowsMore] = useState(false);
  const page = useStored(useCallback(({ trips }) => trips.page({ after, limit: limit + 1 }), [after, limit]));

  const rowOf = (trip) => (
    <LinkRow
      key={trip.id}
      icon="text-box-search-outline"
      title={titleOf(trip)}
      detail={`${whenOf(trip, format)} · ${format.distance(trip.distanceKm)}`}
      label={`What would be sent for ${titleOf(trip)}, ${whenOf(trip, format)}`}
      onPress={() => navigation.navigate("AiPayload", { tripId: trip.id })}
    />
  );

  return (
    <Loaded from={page}>
      {(trips) => (
        <>
          {trips.length === 0 && !after ? (
            <AppText variant="secondary">Your trips will be listed here.</AppText>
          ) : null}
          {trips
            .slice(0, limit)
            .filter(({ state }) => state === "complete")
            .map(rowOf)}
          {trips.length > limit &&
            (showsMore ? (
              <TripRows after={trips[limit - 1]} limit={MORE_ROWS} />
            ) : (
              <Button title="Older trips" kind="plain" onPress={() => setShowsMore(true)} />
            ))}
        </>
      )}
    </Loaded>
  );
};

export const PayloadPickerCard = () => (
  <Card title="See for yourself">
    <AppText>Open a trip to read exactly what its AI Report would send. Looking sends nothing.</AppText>
    <TripRows limit={FIRST_ROWS} />
  </Card>
);
