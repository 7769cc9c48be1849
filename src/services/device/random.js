import { getRandomValues } from "expo-crypto";

// Keys and the library that locks files draw on the web's `crypto`, which neither Hermes nor Expo supplies.
// eslint-disable-next-line no-restricted-globals -- The library looks for it there.
globalThis.crypto ??= { getRandomValues };
