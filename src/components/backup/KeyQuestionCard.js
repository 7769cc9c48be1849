import { useEffect, useState } from "react";
import { answerKey, stopTransfer } from "../../services/runtime/transfer.js";
import { forgetTransferOutcome, useTransferStore } from "../../stores/transferStore.js";
import { Button } from "../Button.js";
import { Card } from "../Card.js";
import { KeyField } from "./KeyField.js";

const PROBLEMS = {
  wrongKey: "This key does not open the file. Check each group, or try the key of the phone that made it.",
  notAKey: "This is not a whole key. A key has five groups of five letters and digits.",
};

const giveUp = () => useTransferStore.getState().keyQuestion && stopTransfer().then(forgetTransferOutcome);

/** It is no sheet, since iOS would not show one while the file picker is still closing. */
export const KeyQuestionCard = ({ question }) => {
  const [typed, setTyped] = useState("");
  const [editedAfter, setEditedAfter] = useState(null);
  const edit = (text) => {
    setTyped(text);
    setEditedAfter(question);
  };
  const answer = () => answerKey(typed);
  // An import that waited unseen would hold up every other.
  useEffect(() => () => void giveUp(), []);
  return (
    <Card title="This file is locked">
      <KeyField
        value={typed}
        error={question === editedAfter ? undefined : PROBLEMS[question.problem]}
        onChangeText={edit}
        onSubmitEditing={answer}
      />
      <Button title="Unlock and import" icon="lock-open-outline" disabled={!typed.trim()} onPress={answer} />
      <Button title="Cancel" kind="plain" onPress={giveUp} />
    </Card>
  );
};
