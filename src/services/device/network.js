import NetInfo from "@react-native-community/netinfo";
import { Platform } from "react-native";
import { LOCAL_SERVER_PORT } from "../aiReport/localServer.js";
import { offlineError } from "../credits/offline.js";

// Left on, the library calls a third party every minute from its first use.
NetInfo.configure({ reachabilityShouldRun: () => false, shouldFetchWiFiSSID: false });

/** An unknown state counts as online, since a request that fails is refunded. */
export const requireOnline = async () => {
  if ((await NetInfo.refresh()).isConnected === false) throw offlineError();
};

/** Calls `listener` when a phone that was offline is so no longer. Returns the way to stop. */
export const onReconnect = (listener) => {
  let wasOffline = false;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (wasOffline && isConnected) listener();
    wasOffline = isConnected === false;
  });
};

/** The browser build is for trying the app, so it looks for the local server unless told otherwise. */
export const getAiServer = () => {
  const inBrowser = Platform.OS === "web";
  return {
    url:
      process.env.EXPO_PUBLIC_AI_SERVER_URL || (inBrowser ? `http://127.0.0.1:${LOCAL_SERVER_PORT}` : null),
    acceptsTemplates: inBrowser || __DEV__,
  };
};
