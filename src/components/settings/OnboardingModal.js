import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { DISCLAIMERS } from "../../constants/disclaimers.js";
import { SPACE } from "../../constants/theme.js";
import { useAction } from "../../hooks/useAction.js";
import { askForLocation } from "../../services/device/locationAccess.js";
import { askForMotion } from "../../services/device/steps.js";
import { setPreferences, usePreferenceStore } from "../../stores/preferenceStore.js";
import { AppText } from "../AppText.js";
import { Button } from "../Button.js";
import { ErrorCallout } from "../Callout.js";
import { InfoRow } from "../InfoRow.js";
import { SheetModal } from "../SheetModal.js";
import { UnitsControl } from "./UnitsControl.js";

const STEPS = [
  {
    title: "See where your fuel goes",
    rows: [
      {
        icon: "cellphone",
        title: "With your phone alone",
        detail: "A Driving Score, stops, hills, and an estimate of what your driving style cost.",
      },
      {
        icon: "bluetooth",
        title: "With an OBD-II adapter",
        detail:
          "Fuel read from the engine, and your car's best steady speed. It must be a Bluetooth LE adapter.",
      },
      {
        icon: "shield-lock-outline",
        tone: "good",
        title: "Private",
        detail: "Trips and routes stay on this phone. No account, no ads, no tracking.",
      },
    ],
  },
  {
    title: "Before you drive",
    rows: [
      { icon: "steering", tone: "warning", title: "Safety first", detail: DISCLAIMERS.safety },
      { icon: "approximately-equal", title: "Estimates", detail: DISCLAIMERS.estimates },
    ],
    extra: <UnitsControl />,
  },
  {
    title: "Two permissions",
    rows: [
      {
        icon: "map-marker-outline",
        title: "Location",
        detail:
          "Choose “Always”, so that recording carries on with the screen locked. It is used only for trips that you start.",
      },
      {
        icon: "walk",
        title: "Motion",
        detail: "Steps show that you have left the car. This one is optional.",
      },
    ],
  },
];

export const OnboardingModal = () => {
  const navigation = useNavigation();
  const onboarded = usePreferenceStore((preferences) => preferences.onboarded);
  const [index, setIndex] = useState(0);
  const { title, rows, extra } = STEPS[index];

  const finish = () => {
    navigation.navigate("Tabs", { screen: "Vehicles" });
    setPreferences({ onboarded: true });
  };
  const allow = useAction(async () => {
    await askForLocation();
    await askForMotion();
    finish();
  });

  return (
    <SheetModal visible={!onboarded} title={title} onHidden={() => setIndex(0)}>
      {rows.map((row) => (
        <InfoRow key={row.title} {...row} />
      ))}
      {extra}
      <ErrorCallout error={allow.error} />
      <View style={styles.actions}>
        {index < STEPS.length - 1 ? (
          <Button title="Continue" onPress={() => setIndex(index + 1)} />
        ) : (
          <>
            <Button title="Choose permissions" busy={allow.busy} onPress={allow.run} />
            <Button title="Not now" kind="plain" onPress={finish} />
          </>
        )}
        <AppText variant="caption" center>
          Step {index + 1} of {STEPS.length}
        </AppText>
      </View>
    </SheetModal>
  );
};

const styles = StyleSheet.create({
  actions: { gap: SPACE.small, marginTop: SPACE.small },
});
