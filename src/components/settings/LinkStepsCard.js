import { Platform, StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { AppText } from "../AppText.js";
import { FoldCard } from "../report/FoldCard.js";

const STEPS = {
  ios: [
    "In the Shortcuts app, open Automation and add one.",
    "Choose Bluetooth and your car, or CarPlay, and Run Immediately.",
    "Make a new shortcut with the action Open URLs, and paste the link.",
  ],
  android: [
    "In an automation app, such as MacroDroid or Tasker, add a routine.",
    "Have it run when your car’s Bluetooth connects.",
    "Add the action that opens a website or URL, and paste the link.",
    "Allow that app to display over other apps.",
  ],
};

export const LinkStepsCard = () => (
  <FoldCard icon="format-list-numbered" title="How to set it up">
    {STEPS[Platform.OS].map((step, index) => (
      <View key={step} style={styles.step}>
        <AppText tone="secondary">{index + 1}.</AppText>
        <AppText style={styles.words}>{step}</AppText>
      </View>
    ))}
    <AppText variant="secondary">
      Try it while parked. The phone may have to be unlocked before it opens the link.
    </AppText>
  </FoldCard>
);

const styles = StyleSheet.create({
  step: { flexDirection: "row", gap: SPACE.small },
  words: { flex: 1 },
});
