import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { AppText } from "../AppText.js";
import { Card } from "../Card.js";
import { Icon } from "../Icon.js";
import { Touchable } from "../Touchable.js";
import { Sentence } from "./Sentence.js";

/** A title and a takeaway, with the `children` behind a tap on them. `label` names what the tap unfolds. */
export const FoldCard = ({ title, takeaway, label, children }) => {
  const [open, setOpen] = useState(false);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="strong" role="heading">
          {title}
        </AppText>
        <Sentence variant="secondary" text={takeaway} />
        {/* It lies over the words, since a heading inside a button is lost to a screen reader. */}
        <Touchable
          aria-label={label}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          style={[StyleSheet.absoluteFill, styles.button]}
        >
          <Icon name={open ? "chevron-up" : "chevron-down"} size={28} />
        </Touchable>
      </View>
      {open ? children : null}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.medium },
  header: { paddingRight: 2 * SPACE.page },
  button: { alignItems: "flex-end", justifyContent: "center" },
});
