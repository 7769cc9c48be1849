import { useState } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "../Icon.js";
import { Touchable } from "../Touchable.js";
import { NoteCard } from "./NoteCard.js";

/** A title and a takeaway, with the `children` behind a tap on them. `label` names what the tap unfolds. */
export const FoldCard = ({ title, takeaway, label, children }) => {
  const [open, setOpen] = useState(false);
  // It lies over the words, since a heading inside a button is lost to a screen reader.
  const button = (
    <Touchable
      aria-label={label}
      aria-expanded={open}
      onPress={() => setOpen(!open)}
      style={[StyleSheet.absoluteFill, styles.button]}
    >
      <Icon name={open ? "chevron-up" : "chevron-down"} size={28} />
    </Touchable>
  );
  return (
    <NoteCard title={title} takeaway={takeaway} overlay={button}>
      {open ? children : null}
    </NoteCard>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: "flex-end", justifyContent: "center" },
});
