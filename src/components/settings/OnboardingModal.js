import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { DISCLAIMERS } from "../../constants/disclaimers.js";
import { DOUBLE_TAP_MS } from "../../constants/motion.js";
import { PERMISSION_WORDS } from "../../constants/permissionWords.js";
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

const FIRST_STEP = { index: 0, isNew: false };

const stepsFor = (locationReason) => [
  {
    title: "See where your fuel goes",
    rows: [
      {
        icon: "cellphone",
        title: "With your phone alone",
        detail: "A Driving Score, stops, hills, and estimates of the fuel, its cost and your own part in it.",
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
        detail: locationReason,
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
  const { reason, proceed, mayDecline } = PERMISSION_WORDS[Platform.OS];
  const steps = stepsFor(reason);
  const [{ index, isNew }, setStep] = useState(FIRST_STEP);
  const { title, rows, extra } = steps[index];
  const asksNow = index === steps.length - 1;

  // The next step's buttons come up under the same finger, so they wait until a double tap is over.
  const stepBy = (change) => () => setStep({ index: index + change, isNew: true });
  useEffect(() => {
    if (!isNew) return;
    const timer = setTimeout(() => setStep({ index, isNew: false }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [index, isNew]);

  const finish = () => {
    navigation.navigate("Tabs", { screen: "Vehicles" });
    setPreferences({ onboarded: true });
  };
  const ask = useAction(async () => {
    await askForLocation();
    await askForMotion();
    finish();
  });
  // A question that failed to show must not lock the driver out.
  const mayLeave = !asksNow || mayDecline || Boolean(ask.error);
  const waits = isNew || ask.busy;

  return (
    <SheetModal visible={!onboarded} title={title} onHidden={() => setStep(FIRST_STEP)}>
      {rows.map((row) => (
        <InfoRow key={row.title} {...row} />
      ))}
      {extra}
      <ErrorCallout error={ask.error} />
      <View style={styles.actions}>
        <Button
          title={asksNow ? proceed : "Continue"}
          busy={ask.busy}
          disabled={isNew}
          onPress={asksNow ? ask.run : stepBy(1)}
        />
        {index > 0 && mayLeave ? (
          <View style={styles.others}>
            <Button title="Back" kind="plain" disabled={waits} style={styles.other} onPress={stepBy(-1)} />
            {asksNow ? (
              <Button title="Not now" kind="plain" disabled={waits} style={styles.other} onPress={finish} />
            ) : null}
          </View>
        ) : null}
        <AppText variant="caption" center>
          Step {index + 1} of {steps.length}
        </AppText>
      </View>
    </SheetModal>
  );
};

const styles = StyleSheet.create({
  actions: { gap: SPACE.small, marginTop: SPACE.small },
  others: { flexDirection: "row", flexWrap: "wrap" },
  other: { flexGrow: 1 },
});
