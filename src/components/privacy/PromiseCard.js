import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { AppText } from "../AppText.js";
import { Card } from "../Card.js";
import { IconBadge } from "../Icon.js";

export const PromiseCard = () => (
  <Card shape="hero" style={styles.hero}>
    <IconBadge name="shield-lock-outline" tone="good" size={72} />
    <AppText variant="section" center>
      Your trips stay on this phone
    </AppText>
    <AppText tone="secondary" center>
      No account, no ads and no tracking. Trips and routes are kept out of cloud backups too.
    </AppText>
  </Card>
);

const styles = StyleSheet.create({
  hero: { alignItems: "center", padding: SPACE.hero },
});
