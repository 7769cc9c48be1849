import { useLatestEffect } from "../../hooks/useChangeEffects.js";
import { Card } from "../Card.js";
import { CarChangesRow } from "./CarChangesRow.js";

/** Nothing, for a vehicle with no marked change. */
export const LatestChangeCard = ({ vehicleId }) => {
  const effects = useLatestEffect(vehicleId);
  return effects.data?.length ? (
    <Card>
      <CarChangesRow vehicleId={vehicleId} from={effects} />
    </Card>
  ) : null;
};
