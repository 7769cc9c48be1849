const CAUSES = {
  unsupported: "This device has no Bluetooth LE.",
  browser: "A browser cannot reach an adapter. Pair it in the phone app.",
  denied: "The app is not allowed to use Bluetooth.",
  off: "Bluetooth is switched off.",
  locationDenied: "Android finds Bluetooth devices only for apps that may use precise location.",
  locationOff: "Android finds Bluetooth devices only while Location is switched on.",
  scanFailed: "The phone could not search for devices.",
  unreachable: "The phone could not connect. The adapter may be unplugged, asleep or in use by another app.",
  dropped: "The Bluetooth connection dropped.",
  notAdapter: "This device does not look like an OBD-II adapter.",
  adapterSilent: "The device connected, but does not answer as an ELM327 adapter does.",
  adapterReset: "The adapter restarted by itself.",
  carSilent: "The adapter works, but the car did not answer it.",
  busError: "The adapter reports a fault on the car's data line. Push it in firmly.",
};

/** An error whose message is the cause in a driver's words, and whose `kind` is a key of CAUSES. */
export const obdError = (kind, cause) => Object.assign(new Error(CAUSES[kind]), { kind, cause });
