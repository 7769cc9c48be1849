import { StyleSheet, View } from "react-native";
import { SPACE } from "../constants/theme.js";
import { AppText } from "./AppText.js";
import { Card } from "./Card.js";

/** A vehicle's one figure over its `unit`, and one sentence. Without a `figure` the sentence stands alone. */
export const FigureHeroCard = ({ name, figure, unit, sentence, children }) => (
  <Card shape="hero" style={styles.hero}>
    <View accessible role="group" aria-label={figure ? `${name}: ${figure} ${unit}` : name}>
      <AppText variant="strong" tone="accentText" center>
        {name}
      </AppText>
      {figure ? (
        <>
          <AppText variant="hero" center>
            {figure}
          </AppText>
          <AppText tone="secondary" center>
            {unit}
          </AppText>
        </>
      ) : null}
    </View>
    <AppText center>{sentence}</AppText>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  hero: { padding: SPACE.hero, gap: SPACE.page },
});
