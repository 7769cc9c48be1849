import { usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { AppText } from "../components/AppText.js";
import { Callout, ErrorCallout } from "../components/Callout.js";
import { LiveFigure } from "../components/record/LiveFigure.js";
import { ModeBadge } from "../components/record/ModeBadge.js";
import { StopButton } from "../components/record/StopButton.js";
import { LoadingState } from "../components/StateView.js";
import { ADAPTER_BLOCKS, DRIVING_PROBLEMS } from "../services/wording/recording.js";
import { MAX_PAGE_WIDTH, SPACE } from "../constants/theme.js";
import { useAction } from "../hooks/useAction.js";
import { useFormat } from "../hooks/useFormat.js";
import { checkLocation, recorder } from "../services/runtime/recorder.js";
import { useRecordingStore } from "../stores/recordingStore.js";

const CHECK_LOCATION_MS = 3000;

const MODES = { live: "adapter", connecting: "connecting", lost: "phone", none: "phone" };

const shown = (label, quantity, value) => ({ label, figure: quantity.number(value), unit: quantity.unit });

export const DrivingScreen = () => {
  const { state, elapsedS, distanceKm, speedKmh, fuelRateLh, hasFix, problem, adapter, adapterFailure } =
    useRecordingStore();
  const format = useFormat();
  const stop = useAction(() => recorder.stop());
  usePreventRemove(true, () => {});

  // Android says nothing when location is switched off: the fixes only stop.
  useEffect(() => {
    if (hasFix) return;
    checkLocation();
    const timer = setInterval(checkLocation, CHECK_LOCATION_MS);
    return () => clearInterval(timer);
  }, [hasFix]);

  if (state !== "recording") return <LoadingState label="Preparing your report" />;
  const instant =
    fuelRateLh === null || adapter === "lost"
      ? shown("Speed", format.speed, speedKmh)
      : shown("Fuel now", format.fuelRate, fuelRateLh);
  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.column}>
        <ModeBadge mode={MODES[adapter]} />
        {adapter === "lost" ? (
          <AppText tone="secondary" maxFontSizeMultiplier={1.3} center>
            {ADAPTER_BLOCKS[adapterFailure]?.title ?? "The adapter is not answering"}
          </AppText>
        ) : null}
        {problem ? <Callout tone="danger" title={DRIVING_PROBLEMS[problem]} /> : null}
        {problem || hasFix ? null : <Callout tone="warning" icon="satellite-variant" title="No GPS signal" />}
        <ErrorCallout title="The trip could not be stopped" error={stop.error} />
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.figures}>
          <LiveFigure {...instant} scale={1.6} />
          <LiveFigure {...shown("Distance", format.distance, distanceKm)} />
          <LiveFigure label="Time" figure={format.elapsed(elapsedS)} />
        </ScrollView>
        <StopButton onStop={stop.run} />
      </View>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: "center" },
  column: { flex: 1, width: "100%", maxWidth: MAX_PAGE_WIDTH, padding: SPACE.page, gap: SPACE.medium },
  figures: { flexGrow: 1, justifyContent: "space-evenly" },
});
