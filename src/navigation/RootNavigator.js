import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { AdapterPairingScreen } from "../screens/AdapterPairingScreen.js";
import { AiPayloadScreen } from "../screens/AiPayloadScreen.js";
import { AiReportScreen } from "../screens/AiReportScreen.js";
import { BackupScreen } from "../screens/BackupScreen.js";
import { CarChangeFormScreen } from "../screens/CarChangeFormScreen.js";
import { CarChangesScreen } from "../screens/CarChangesScreen.js";
import { DrivingScreen } from "../screens/DrivingScreen.js";
import { FillUpFormScreen } from "../screens/FillUpFormScreen.js";
import { FillUpsScreen } from "../screens/FillUpsScreen.js";
import { ImportDrivesScreen } from "../screens/ImportDrivesScreen.js";
import { JourneyScreen } from "../screens/JourneyScreen.js";
import { PrivacyPolicyScreen } from "../screens/PrivacyPolicyScreen.js";
import { LogScreen } from "../screens/LogScreen.js";
import { PrivacyScreen } from "../screens/PrivacyScreen.js";
import { ProgressScreen } from "../screens/ProgressScreen.js";
import { RouteMapScreen } from "../screens/RouteMapScreen.js";
import { StartLinkScreen } from "../screens/StartLinkScreen.js";
import { SteadySpeedScreen } from "../screens/SteadySpeedScreen.js";
import { StoreScreen } from "../screens/StoreScreen.js";
import { TripReportScreen } from "../screens/TripReportScreen.js";
import { VehicleFormScreen } from "../screens/VehicleFormScreen.js";
import { isUnderWay, useRecordingStore } from "../stores/recordingStore.js";
import { TabNavigator } from "./TabNavigator.js";

const Stack = createNativeStackNavigator();

const DRIVING_OPTIONS = { gestureEnabled: false, animation: "fade" };

/** Driving exists only during a trip, so it leaves the stack when the trip is over, and no sooner. */
export const RootNavigator = () => {
  const underWay = useRecordingStore(isUnderWay);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="TripReport" component={TripReportScreen} />
      <Stack.Screen name="Journey" component={JourneyScreen} />
      <Stack.Screen name="ImportDrives" component={ImportDrivesScreen} />
      <Stack.Screen name="VehicleForm" component={VehicleFormScreen} />
      <Stack.Screen name="FillUps" component={FillUpsScreen} />
      <Stack.Screen name="FillUpForm" component={FillUpFormScreen} />
      <Stack.Screen name="CarChanges" component={CarChangesScreen} />
      <Stack.Screen name="CarChangeForm" component={CarChangeFormScreen} />
      <Stack.Screen name="Progress" component={ProgressScreen} />
      <Stack.Screen name="AdapterPairing" component={AdapterPairingScreen} />
      <Stack.Screen name="SteadySpeed" component={SteadySpeedScreen} />
      <Stack.Screen name="RouteMap" component={RouteMapScreen} />
      <Stack.Screen name="AiReport" component={AiReportScreen} />
      <Stack.Screen name="AiPayload" component={AiPayloadScreen} />
      <Stack.Screen name="StartLink" component={StartLinkScreen} />
      <Stack.Screen name="Store" component={StoreScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="PrivacyPolicy" component={PrivacyPolicyScreen} />
      <Stack.Screen name="Log" component={LogScreen} />
      {underWay ? <Stack.Screen name="Driving" component={DrivingScreen} options={DRIVING_OPTIONS} /> : null}
    </Stack.Navigator>
  );
};
