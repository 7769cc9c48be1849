import { StyleSheet, View } from "react-native";
import { SPACE } from "../constants/theme.js";
import { AppText } from "./AppText.js";
import { Card } from "./Card.js";
import { Icon, RowBadge } from "./Icon.js";
import { Touchable } from "./Touchable.js";

/** An icon, a title and a detail at the left, and `children` at the right. */
export const InfoRow = ({ icon, tone, title, detail, children }) => (
  <View style={styles.row}>
    {icon ? <RowBadge name={icon} tone={tone} /> : null}
    <View style={styles.words}>
      <AppText variant="strong">{title}</AppText>
      {detail ? <AppText variant="secondary">{detail}</AppText> : null}
    </View>
    {children}
  </View>
);

/** An `InfoRow` inside a card that leads on. `label` is what a screen reader says. */
export const LinkRow = ({ title, label = title, onPress, ...row }) => (
  <Touchable aria-label={label} onPress={onPress}>
    <InfoRow title={title} {...row}>
      <Icon name="chevron-right" tone="secondary" />
    </InfoRow>
  </Touchable>
);

/** A list's row: an `InfoRow` on its own card. Without `children`, one that can be tapped shows a chevron. */
export const RowCard = ({ icon, tone, title, detail, children, ...cardProps }) => (
  <Card shape="row" {...cardProps}>
    <InfoRow icon={icon} tone={tone} title={title} detail={detail}>
      {children ?? (cardProps.onPress && <Icon name="chevron-right" tone="secondary" />)}
    </InfoRow>
  </Card>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.medium },
  words: { flex: 1, gap: 2 },
});
