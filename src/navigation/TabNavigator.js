import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useIconMenu } from "../hooks/useIconMenu.js";
import { useTripNavigation } from "../hooks/useTripNavigation.js";
import { RecordScreen } from "../screens/RecordScreen.js";
import { SettingsScreen } from "../screens/SettingsScreen.js";
import { TripsScreen } from "../screens/TripsScreen.js";
import { VehiclesScreen } from "../screens/VehiclesScreen.js";
import { FloatingTabBar } from "./FloatingTabBar.js";

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <FloatingTabBar {...props} />;

export const TabNavigator = ({ navigation }) => {
  useTripNavigation(navigation);
  useIconMenu();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Trips" component={TripsScreen} options={{ icon: "map-marker-path" }} />
      <Tab.Screen name="Record" component={RecordScreen} options={{ icon: "record-circle-outline" }} />
      <Tab.Screen name="Vehicles" component={VehiclesScreen} options={{ icon: "car" }} />
      <Tab.Screen name="Settings" component={SettingsScreen} options={{ icon: "cog" }} />
    </Tab.Navigator>
  );
};
