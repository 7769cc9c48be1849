// What a phone's engine has, or Expo installs there, and Hermes 0.12 lacks. The bundle brings Expo's own streams.
import "core-js/modules/es.array.at.js";
import "core-js/modules/es.array.find-last.js";
import "core-js/modules/es.array.find-last-index.js";
import "core-js/modules/es.string.at-alternative.js";
import "core-js/modules/es.typed-array.at.js";
import "core-js/modules/web.structured-clone.js";
import { TextDecoder } from "expo/src/winter/TextDecoder";

globalThis.TextDecoder = TextDecoder;
globalThis.TextEncoder ??= class {
  encode = (text) => Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
};
// A phone's come from its system, through `device/random.js`.
globalThis.crypto = {
  getRandomValues: (array) =>
    Object.assign(
      array,
      Array.from(array, () => Math.random() * 256),
    ),
};
globalThis.queueMicrotask ??= (task) => void Promise.resolve().then(task);
Promise.allSettled ??= (promises) =>
  Promise.all(
    Array.from(promises, (promise) =>
      Promise.resolve(promise).then(
        (value) => ({ status: "fulfilled", value }),
        (reason) => ({ status: "rejected", reason }),
      ),
    ),
  );
