import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { AppText } from "../AppText.js";
import { Card } from "../Card.js";
import { RowBadge } from "../Icon.js";
import { Sentence } from "../report/Sentence.js";

const BADGES = {
  addedFuel: { name: "gas-station" },
  inControl: { name: "steering", tone: "good" },
  notInControl: { name: "traffic-light-outline", tone: "secondary" },
  changes: { name: "format-list-numbered" },
  health: { name: "engine-outline", tone: "warning" },
  limits: { name: "information-outline", tone: "secondary" },
};

export const ReportSectionCard = ({ section, title, items }) => {
  const ranked = section === "changes" && items.length > 1;
  return (
    // Focusable, so that a keyboard can scroll a page that holds only text.
    <Card tabIndex={0}>
      <View style={styles.heading}>
        <RowBadge {...BADGES[section]} />
        <AppText variant="section">{title}</AppText>
      </View>
      {items.map((item, index) => (
        <View key={index} style={styles.item}>
          <AppText variant="strong">{ranked ? `${index + 1}. ${item.title}` : item.title}</AppText>
          <Sentence text={item.text} />
          {item.caveat ? <AppText variant="secondary">{item.caveat}</AppText> : null}
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: SPACE.medium },
  item: { gap: 2 },
});
