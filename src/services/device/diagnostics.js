import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";

/** The cache is in no backup. */
const open = () => new File(Paths.cache, "log.txt");

export const logFile = {
  read: () => (open().exists ? open().textSync() : ""),
  write: (text) => {
    if (!open().exists) open().create();
    open().write(text);
  },
  remove: () => open().exists && open().delete(),
};

export const systemName = () => `${Platform.OS} ${Platform.Version}`;

/** Tells `listener` of each error that nothing caught, which then takes its usual course. */
export const onUncaughtError = (listener) => {
  const usual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener(error);
    usual(error, isFatal);
  });
  // React Native tracks rejections only in development, where a second tracker would replace its own.
  if (!__DEV__)
    // eslint-disable-next-line no-restricted-globals -- Only Hermes defines it.
    globalThis.HermesInternal?.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_id, error) => listener(error),
    });
};
