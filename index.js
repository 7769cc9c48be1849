// First, so that the task is defined when the system launches the app with no screens.
import "./src/services/runtime/locationTask.js";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { App } from "./src/App.js";

preventAutoHideAsync();
registerRootComponent(App);
