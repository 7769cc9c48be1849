import { ActivityIndicator, StyleSheet, View } from "react-native";
import { SPACE } from "../constants/theme.js";
import { usePalette } from "../hooks/usePalette.js";
import { explainError } from "../utils/errors.js";
import { AppText } from "./AppText.js";
import { Button } from "./Button.js";
import { IconBadge } from "./Icon.js";

/** `children` are the buttons that say what to do next. */
export const EmptyState = ({ icon, tone, title, message, children }) => (
  <View style={styles.state}>
    <IconBadge name={icon} tone={tone} size={72} />
    <AppText variant="section" center>
      {title}
    </AppText>
    {message ? (
      <AppText tone="secondary" center>
        {message}
      </AppText>
    ) : null}
    <View style={styles.actions}>{children}</View>
  </View>
);

/** For a page whose trip or journey has gone. */
export const GoneState = ({ title, message, onBack }) => (
  <EmptyState icon="map-marker-off-outline" title={title} message={message}>
    <Button title="Go back" onPress={onBack} />
  </EmptyState>
);

export const LoadingState = ({ label = "Loading" }) => (
  <View style={styles.state}>
    <ActivityIndicator aria-label={label} size="large" color={usePalette().accent} />
  </View>
);

export const ErrorState = ({ title = "Something went wrong", error, onRetry }) => (
  <EmptyState icon="alert-circle-outline" tone="danger" title={title} message={explainError(error)}>
    <Button title="Try again" onPress={onRetry} />
  </EmptyState>
);

/** The loading and error states of a `useStored` result; `children(data)` draws the rest. */
export const Loaded = ({ from: { data, error, retry }, children }) => {
  if (error) return <ErrorState title="This could not be loaded" error={error} onRetry={retry} />;
  return data === undefined ? <LoadingState /> : children(data);
};

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.medium,
    padding: SPACE.hero,
  },
  actions: { alignSelf: "stretch", gap: SPACE.small, marginTop: SPACE.medium },
});
