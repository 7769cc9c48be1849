import { useController } from "react-hook-form";
import { Button } from "./Button.js";
import { ConfirmModal } from "./ConfirmModal.js";
import { TextField } from "./Field.js";

// The parts of a form whose state is a `useDraft`.

/** The keyboard's return key moves on to the field named `next`. */
export const TypedField = ({ draft, name, next, ...props }) => {
  const { field, fieldState } = useController({ control: draft.control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...(next && {
        returnKeyType: "next",
        submitBehavior: "submit",
        onSubmitEditing: () => draft.setFocus(next),
      })}
      {...props}
    />
  );
};

/** `as` is a field that takes `value`, `onChange` and `error`. */
export const ChosenField = ({ draft, name, as: Chooser, ...props }) => {
  const { field, fieldState } = useController({ control: draft.control, name });
  return (
    <Chooser value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...props} />
  );
};

/** Asks, with the `message`, before `onDelete` deletes the thing that `noun` names. */
export const DeleteButton = ({ draft, noun, message, onDelete }) => (
  <>
    <Button title={`Delete ${noun}`} kind="caution" onPress={() => draft.ask("delete")} />
    <ConfirmModal
      {...draft.sheet("delete")}
      title={`Delete this ${noun}?`}
      message={message}
      confirmTitle="Delete"
      destructive
      onConfirm={onDelete}
    />
  </>
);

export const DiscardModal = ({ draft }) => (
  <ConfirmModal
    {...draft.sheet("discard")}
    title="Discard your changes?"
    confirmTitle="Discard"
    cancelTitle="Keep editing"
    destructive
    onConfirm={draft.finish}
  />
);
