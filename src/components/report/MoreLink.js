import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { AppText } from "../AppText.js";
import { Icon } from "../Icon.js";
import { Touchable } from "../Touchable.js";

/** What does not unfold leads on. */
export const chevronOf = (expanded) => {
  if (expanded === undefined) return "chevron-right";
  return expanded ? "chevron-up" : "chevron-down";
};

/**
 * A line of a card that leads on or, given `expanded`, unfolds in place. Its target reaches into the card's padding.
 */
export const MoreLink = ({ title, expanded, onPress }) => (
  <Touchable aria-label={title} aria-expanded={expanded} onPress={onPress} style={styles.link}>
    <AppText variant="secondary" tone="accentText" style={styles.words}>
      {title}
    </AppText>
    <Icon name={chevronOf(expanded)} size={18} />
  </Touchable>
);

const styles = StyleSheet.create({
  link: { flexDirection: "row", alignItems: "center", marginVertical: -SPACE.medium },
  words: { fontWeight: "600" },
});
