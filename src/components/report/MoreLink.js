import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { AppText } from "../AppText.js";
import { Icon } from "../Icon.js";
import { Touchable } from "../Touchable.js";

/** The last line of a card, which opens its detail. Its target reaches into the card's padding. */
export const MoreLink = ({ title, onPress }) => (
  <Touchable aria-label={title} onPress={onPress} style={styles.link}>
    <AppText variant="secondary" tone="accentText" style={styles.words}>
      {title}
    </AppText>
    <Icon name="chevron-right" size={18} />
  </Touchable>
);

const styles = StyleSheet.create({
  link: { flexDirection: "row", alignItems: "center", marginVertical: -SPACE.medium },
  words: { fontWeight: "600" },
});
