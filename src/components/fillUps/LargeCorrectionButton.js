import { useAction } from "../../hooks/useAction.js";
import { storage } from "../../services/runtime/storage.js";
import { Button } from "../Button.js";
import { ErrorCallout } from "../Callout.js";

/** Gives the driver's word for a car's `largeCorrection`, or takes it back. */
export const LargeCorrectionButton = ({ factor, isAgreed, fillUpId }) => {
  const answer = useAction(() =>
    storage.fillUps.update(fillUpId, { agreedFactor: isAgreed ? null : factor }),
  );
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
