import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { useFormat } from "../../hooks/useFormat.js";
import { LIMITS_FIRST, bestSpeed, describeBest } from "../../services/analysis/steady/describeSteady.js";
import { AppText } from "../AppText.js";
import { Card } from "../Card.js";

export const SteadyHeroCard = ({ vehicle, curve }) => {
  const format = useFormat();
  const { figure, unit } = bestSpeed(curve, format);
  return (
    <Card shape="hero" style={styles.hero}>
      <View accessible role="group" aria-label={`Best steady speed of ${vehicle.name}: ${figure} ${unit}`}>
        <AppText variant="strong" tone="accentText" center>
          {vehicle.name}
        </AppText>
        <AppText variant="hero" center>
          {figure}
        </AppText>
        <AppText tone="secondary" center>
          {unit}
        </AppText>
      </View>
      <AppText center>{describeBest(curve, format)}</AppText>
      <AppText variant="secondary" center>
        {LIMITS_FIRST}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  hero: { padding: SPACE.hero, gap: SPACE.page },
});
