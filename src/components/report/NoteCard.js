import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { AppText } from "../AppText.js";
import { Card } from "../Card.js";
import { Sentence } from "./Sentence.js";

/** A quieter card than a chart's. `overlay` lies over its title and takeaway, with room for an icon at the right. */
export const NoteCard = ({ title, takeaway, overlay, children }) => (
  <Card style={styles.card}>
    <View style={overlay && styles.besideIcon}>
      <AppText variant="strong" role="heading">
        {title}
      </AppText>
      {takeaway ? <Sentence variant="secondary" text={takeaway} /> : null}
      {overlay}
    </View>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.medium, gap: SPACE.small },
  besideIcon: { paddingRight: 2 * SPACE.page },
});
