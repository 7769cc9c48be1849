import { useState } from "react";
import { Button } from "./Button.js";
import { ConfirmModal } from "./ConfirmModal.js";

/** A `Button` that first asks the `question`. The other props are `ConfirmModal`'s. */
export const ConfirmButton = ({ title, icon, kind, question, ...sheet }) => {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button title={title} icon={icon} kind={kind} onPress={() => setIsAsking(true)} />
      <ConfirmModal {...sheet} title={question} visible={isAsking} onClose={() => setIsAsking(false)} />
    </>
  );
};
