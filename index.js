// First, so that the task is defined when the system launches the app with no screens.
import "./src/services/runtime/locationTask.js";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

// Android may start a runtime just to store a fix. The screens and the demo load only when there is something to show.
const Root = () => {
  const { App } = require("./src/App.js");
  return <App />;
};

preventAutoHideAsync();
registerRootComponent(Root);
