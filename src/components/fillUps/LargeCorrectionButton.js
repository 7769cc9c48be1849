import { useAction } from "../../hooks/useAction.js";
import { storage } from "../../services/runtime/storage.js";
import { Button } from "../Button.js";
import { ErrorCallout } from "../Callout.js";

/** Keeps the driver's word on a `largeCorrection`: the factor that they agree to, or null to take it back. */
export const saveWord = ({ vehicleId, fillUpId }, agreedFactor) =>
  fillUpId
    ? storage.fillUps.update(fillUpId, { agreedFactor })
    : storage.vehicles.update(vehicleId, { agreedFactor });

/** Gives the driver's word for a car's `largeCorrection`, or takes it back. */
export const LargeCorrectionButton = ({ factor, isAgreed, ...keeper }) => {
  const answer = useAction(() => saveWord(keeper, isAgreed ? null : factor));
  return (
    <>
      <ErrorCallout title="Your answer was not saved" error={answer.error} />
      <Button
        title={isAgreed ? "Undo this correction" : "Yes, apply it"}
        kind={isAgreed ? "plain" : "secondary"}
        busy={answer.busy}
        onPress={answer.run}
      />
    </>
  );
};
