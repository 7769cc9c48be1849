import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ErrorBoundary } from "./components/ErrorBoundary.js";
import { FailurePage } from "./components/FailurePage.js";
import { NoticePill } from "./components/NoticePill.js";
import { OnboardingModal } from "./components/settings/OnboardingModal.js";
import { LoadingState } from "./components/StateView.js";
import { useLaunch } from "./hooks/useLaunch.js";
import { usePalette } from "./hooks/usePalette.js";
import { RootNavigator } from "./navigation/RootNavigator.js";
import { CannotOpenScreen } from "./screens/CannotOpenScreen.js";

const DOCUMENT_TITLE = { formatter: () => "Fuel Consumption Analyzer" };

export const App = () => {
  const palette = usePalette();
  const launch = useLaunch();
  const base = palette.isDark ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: palette.page } };
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.page }}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <ErrorBoundary frame={FailurePage}>
          {launch.isReady ? (
            <NavigationContainer theme={theme} documentTitle={DOCUMENT_TITLE}>
              <RootNavigator />
              <OnboardingModal />
            </NavigationContainer>
          ) : launch.error ? (
            <CannotOpenScreen error={launch.error} retry={launch.retry} />
          ) : (
            <LoadingState />
          )}
        </ErrorBoundary>
        <NoticePill />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
