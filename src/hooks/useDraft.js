import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";

/**
 * A form that fills its screen. Going back with changes opens the sheet named "discard".
 *
 * - `submit(use)` checks the form and calls `use(fields, changes)`. `changes` holds only what the driver edited,
 *   since the other fields' text is rounded, and saving it would alter them.
 * - `ask(name)` opens the sheet that has the props `sheet(name)`.
 * - `finish()` says that nothing is left to lose. The screen then goes, once no sheet is on it.
 */
export const useDraft = (values, schema) => {
  const navigation = useNavigation();
  const { control, handleSubmit, formState, setFocus } = useForm({
    defaultValues: values,
    resolver: zodResolver(schema),
  });
  const { isDirty, dirtyFields } = formState;
  const [question, setQuestion] = useState(null);
  const [finished, setFinished] = useState(false);

  const ask = (name) => setQuestion({ name, visible: true });
  usePreventRemove(isDirty && !finished, () => ask("discard"));
  const isLeaving = finished && !question;
  useEffect(() => {
    if (isLeaving) navigation.goBack();
  }, [isLeaving, navigation]);

  const changesIn = (fields) =>
    Object.fromEntries(Object.entries(fields).filter(([name]) => dirtyFields[name]));
  return {
    control,
    setFocus,
    isDirty,
    isEdited: (name) => Boolean(dirtyFields[name]),
    finished,
    finish: () => setFinished(true),
    submit: (use) => handleSubmit((fields) => use(fields, changesIn(fields)))(),
    ask,
    sheet: (name) => ({
      visible: question?.name === name && question.visible,
      onClose: () => setQuestion({ name, visible: false }),
      onHidden: () => setQuestion((current) => (current?.visible ? current : null)),
    }),
  };
};
