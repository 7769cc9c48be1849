import { StyleSheet, View } from "react-native";
import { SPACE } from "../constants/theme.js";
import { AppText } from "./AppText.js";
import { Card } from "./Card.js";

/** A vehicle's one figure between its `lead`, if any, and its `unit`, and one sentence. Without a `figure` the sentence stands alone. */
export const FigureHeroCard = ({ name, lead, figure, unit, sentence, children }) => (
  <Card shape="hero" style={styles.hero}>
    <View
      accessible
      role="group"
      aria-label={figure ? [`${name}:`, lead, figure, unit].filter(Boolean).join(" ") : name}
    >
      <AppText variant="strong" tone="accentText" center>
        {name}
      </AppText>
      {figure ? (
        <>
          {lead ? (
            <AppText tone="secondary" center>
              {lead}
            </AppText>
          ) : null}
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
