import { useState } from "react";
import { useAction } from "../../hooks/useAction.js";
import { useFormat } from "../../hooks/useFormat.js";
import { showsEstimates } from "../../services/analysis/standing.js";
import { storage } from "../../services/runtime/storage.js";
import { UNIT_WORDS } from "../../utils/units.js";
import { Button } from "../Button.js";
import { ErrorCallout } from "../Callout.js";
import { AskAverageModal } from "./AskAverageModal.js";

/**
 * Leads to what a vehicle's litres and money still wait for, and shows nothing if its `car` has both. Leave it mounted
 * and set `isHidden` instead, since its sheet outlives the need while it closes. `averageTitle` names it while the average is lacking.
 */
export const AskAverageButton = ({ vehicleId, car, isHidden, averageTitle }) => {
  const { fuel } = useFormat();
  const lacksAverage = !showsEstimates(car) && !car.largeCorrection && !car.awaitsTrips;
  const lacksPrice = car.priceAt(0) === null;
  const [sheet, setSheet] = useState(null);
  const open = useAction(async () =>
    setSheet({ vehicle: await storage.vehicles.get(vehicleId), lacksAverage, lacksPrice, visible: true }),
  );
  const lacking = [lacksAverage && UNIT_WORDS[fuel.unit].name, lacksPrice && "cost"].filter(Boolean);
  return (
    <>
      {lacking.length && !isHidden ? (
        <Button
          title={(lacksAverage && averageTitle) || `Show ${lacking.join(" and ")}`}
          icon="gas-station"
          kind="secondary"
          onPress={open.run}
        />
      ) : null}
      <ErrorCallout error={open.error} />
      {sheet?.vehicle ? (
        <AskAverageModal
          key={sheet.vehicle.id}
          {...sheet}
          onClose={() => setSheet({ ...sheet, visible: false })}
        />
      ) : null}
    </>
  );
};
