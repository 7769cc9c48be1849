import { useState } from "react";
import { useAction } from "../../hooks/useAction.js";
import { storage } from "../../services/runtime/storage.js";
import { displacementField } from "../../utils/vehicleForm.js";
import { Button } from "../Button.js";
import { ErrorCallout } from "../Callout.js";
import { Card } from "../Card.js";
import { TextField } from "../Field.js";

const requiredSize = displacementField.refine(Boolean, "Enter the engine size, such as 1.6.");

export const EngineSizeCard = ({ vehicle }) => {
  const [text, setText] = useState("");
  const [problem, setProblem] = useState();
  const save = useAction(async () => {
    const { data: displacementL, error } = requiredSize.safeParse(text);
    setProblem(error?.issues[0].message);
    if (!error) await storage.vehicles.update(vehicle.id, { displacementL });
  });
  return (
    <Card>
      <TextField
        label="Engine size in litres"
        hint="Such as 1.6. It is in the car's papers, and often on its badge."
        error={problem}
        inputMode="decimal"
        value={text}
        onChangeText={setText}
        onSubmitEditing={save.run}
      />
      <ErrorCallout title="The size was not saved" error={save.error} />
      <Button title="Save engine size" busy={save.busy} onPress={save.run} />
    </Card>
  );
};
