import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { AppText } from "../AppText.js";

const SHARE_OF_HEIGHT = 0.085;

/** Sized by the screen rather than by the text setting: it is read from a mount, and three must fit. */
export const LiveFigure = ({ label, figure, unit, scale = 1 }) => {
  const fontSize = Math.round(useWindowDimensions().height * SHARE_OF_HEIGHT * scale);
  return (
    <View accessible role="group" aria-label={[`${label}:`, figure, unit].filter(Boolean).join(" ")}>
      <View style={styles.line}>
        <AppText variant="hero" allowFontScaling={false} style={{ fontSize }}>
          {figure}
        </AppText>
        {unit ? (
          <AppText variant="figure" tone="secondary" allowFontScaling={false}>
            {unit}
          </AppText>
        ) : null}
      </View>
      <AppText tone="secondary" maxFontSizeMultiplier={1.5} center>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "baseline", justifyContent: "center", gap: SPACE.small },
});
