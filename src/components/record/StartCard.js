import { useEffect } from "react";
import { AccessibilityInfo, ActivityIndicator, StyleSheet, View } from "react-native";
import { ADAPTER_BLOCKS, START_REFUSALS, START_WAITS } from "../../services/wording/recording.js";
import { MIN_TARGET, SPACE, tintOf } from "../../constants/theme.js";
import { usePalette } from "../../hooks/usePalette.js";
import { AppText } from "../AppText.js";
import { Button } from "../Button.js";
import { Card } from "../Card.js";
import { Icon } from "../Icon.js";
import { Touchable } from "../Touchable.js";
import { ModeBadge } from "./ModeBadge.js";
import { SettingsButton } from "./SettingsButton.js";

const DISC = 176;
const HALO = 14;

const BLOCKED = { message: "A trip cannot start until the app can use your location." };
const READY = {
  adapter: {
    message: "Switch on the ignition first. If the adapter does not answer, the phone records alone.",
  },
  phone: { message: "Tap Start and drive as usual. The trip ends by itself once you have parked." },
};

export const StartCard = ({ mode, isBlocked, adapterBlock, waitingFor, refused, onStart, onCancel }) => {
  const palette = usePalette();
  const waiting = Boolean(waitingFor);
  const why = ADAPTER_BLOCKS[adapterBlock];
  const ready = why ? { message: `${why.title}. ${why.message}` } : READY[mode];
  const refusal = START_REFUSALS[refused];
  const { title, message } = waiting ? START_WAITS[waitingFor] : isBlocked ? BLOCKED : (refusal ?? ready);

  useEffect(() => {
    if (title) AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Card shape="hero" style={styles.card}>
      {/* News takes the badge's place, where the smallest screen shows it and the button does not move. */}
      <View style={styles.top}>
        {title ? (
          <AppText variant="section" tone={refusal && "warning"} center>
            {title}
          </AppText>
        ) : (
          <ModeBadge mode={mode} />
        )}
      </View>
      <View style={[styles.halo, { backgroundColor: tintOf(palette.accent) }]}>
        <Touchable
          aria-label="Start"
          aria-busy={waiting}
          onPress={onStart}
          style={[styles.disc, { backgroundColor: palette.accentFill }]}
        >
          {waiting ? (
            <ActivityIndicator aria-hidden size="large" color={palette.onFill} />
          ) : (
            <>
              <Icon name="steering" size={48} tone="onFill" />
              <AppText variant="figure" tone="onFill">
                Start
              </AppText>
            </>
          )}
        </Touchable>
      </View>
      <View style={styles.words}>
        <AppText tone="secondary" center>
          {message}
        </AppText>
        {waiting ? <Button title="Cancel" kind="plain" onPress={onCancel} /> : null}
        {adapterBlock === "denied" && !waiting ? <SettingsButton kind="plain" /> : null}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: SPACE.hero, gap: SPACE.hero },
  halo: { alignSelf: "center", padding: HALO, borderRadius: DISC / 2 + HALO },
  disc: {
    width: DISC,
    height: DISC,
    borderRadius: DISC / 2,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.tiny,
  },
  top: { minHeight: MIN_TARGET, justifyContent: "center" },
  words: { gap: SPACE.tiny },
});
