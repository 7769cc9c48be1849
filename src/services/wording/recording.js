import { SHORTEST_TRIP } from "../analysis/cleaning/cleanRecording.js";

/** Why nothing can be recorded. `page` is the page of the system's settings that puts it right. */
export const LOCATION_BLOCKS = {
  unasked: {
    title: "Location is not allowed yet",
  },
  denied: {
    title: "Location is not allowed",
    message: "A trip cannot be recorded without it. Allow location for this app in settings.",
  },
  approximate: {
    title: "Precise location is off",
    message: "An approximate position gives no speed. Turn on precise location for this app in settings.",
  },
  off: {
    title: "Location is switched off",
    message: "Switch on location for the whole phone, in its settings.",
    page: "location",
  },
};

/** What may stop a recording once the phone is locked. */
export const BACKGROUND_LIMITS = {
  whileUsing: {
    title: "Location is allowed only while using the app",
    message:
      "A locked screen may stop recording, and if the system closes the app the trip cannot resume by itself. Set location to “Always” or “Allow all the time”.",
  },
  batteryOptimised: {
    title: "Battery optimisation is on",
    message:
      "Android may hold back GPS while the screen is off, which leaves gaps. Set this app's battery use to “Unrestricted”.",
  },
  batterySaver: {
    title: "Battery saver is on",
    message:
      "It can slow or stop GPS while the screen is off. Turn it off, or charge the phone, for the drive.",
  },
  browser: {
    title: "A browser records only while this tab is in view",
    message: "Keep it open with the screen on. The phone app also records with the screen locked.",
  },
};

const NOT_STARTED = "No trip was started";

export const START_REFUSALS = {
  moving: { title: "Start while parked", message: "The car was moving. Tap Start once it stands still." },
  waiting: { title: "No GPS signal", message: "Try again where the phone can see the sky." },
  keptMoving: {
    title: NOT_STARTED,
    message: "The car did not stop in time. Tap Start once it stands still.",
  },
  locked: { title: NOT_STARTED, message: "The phone stayed locked for too long. Tap Start while parked." },
  staleLink: {
    title: NOT_STARTED,
    message: "The link is switched off or out of date. See “Start without taps” in Settings.",
  },
  noVehicle: { title: NOT_STARTED, message: "The link is for a vehicle that is no longer in use." },
};

/** What a start is waiting for. */
export const START_WAITS = {
  gps: { title: "Waiting for GPS", message: "Stay parked. Recording begins by itself." },
  standstill: {
    title: "Waiting for the car to stop",
    message:
      "Keep your eyes on the road. Recording begins at the first stop, and nothing is stored until then.",
  },
};

export const CARRIES_ON = "Drive on, and your last trip carries on.";

/** What came of the link's last firing, by its `outcome`. */
export const FIRING_OUTCOMES = {
  started: "A trip was started.",
  underWay: "A trip was being recorded already.",
  carriesOn: "Your last trip was kept open for you to drive on.",
  keptMoving: "No trip: the car did not stop in time.",
  waiting: "No trip: there was no GPS signal.",
  locked: "No trip: the phone stayed locked.",
  staleLink: "No trip: the link was out of date. Copy it again.",
  noVehicle: "No trip: its vehicle is no longer in use.",
  denied: "No trip: location was not allowed.",
  approximate: "No trip: precise location was off.",
  off: "No trip: location was switched off.",
  cancelled: "No trip: the start was cancelled.",
  failed: "No trip: something failed. See the troubleshooting log.",
  unfinished: "No trip: the app was closed while it waited.",
};

/** Why a paired adapter cannot be used, by the kind of `obdError`. */
export const ADAPTER_BLOCKS = {
  off: { title: "Bluetooth is off", message: "Switch it on to use the adapter, or the phone records alone." },
  denied: {
    title: "Bluetooth is not allowed",
    message: "Allow it in settings to use the adapter, or the phone records alone.",
  },
  unsupported: {
    title: "No Bluetooth LE",
    message: "The trip is recorded without the adapter.",
  },
  browser: {
    title: "No Bluetooth in a browser",
    message: "The trip is recorded without the adapter.",
  },
};

/** The recorder's `problem`, in the few words that a driver can take in at a glance. */
export const DRIVING_PROBLEMS = {
  denied: "Not recording: location is not allowed",
  approximate: "Not recording: precise location is off",
  off: "Not recording: location is switched off",
  error: "Location is not working",
  storageFull: "Not saving: storage is full",
  storageError: "Not saving: storage failed",
};

/** What the recorder left for the next time that the app is opened. Each `message` takes a format. */
export const TRIP_NOTICES = {
  complete: { opensReport: true },
  failed: { opensReport: true },
  interrupted: {
    opensReport: true,
    message: () => "Recording was interrupted. The trip is saved up to that point.",
  },
  discarded: {
    message: (format) =>
      `Trip discarded: it was under ${format.height(SHORTEST_TRIP.metres)} or under a minute.`,
  },
  unseen: {
    message: () => "Trip discarded: recording was interrupted, as the app was closed or had no location.",
  },
  neverMoved: { message: () => "Trip discarded: the car never moved." },
  repaired: { message: () => "Some stored data was damaged. All that could be read was kept." },
  locationLost: { message: () => "Location was turned off during the trip." },
  storageFull: { message: () => "Storage filled up during the trip." },
  bluetoothOff: { message: () => "Recorded with the phone alone: Bluetooth was off." },
  bluetoothDenied: { message: () => "Recorded with the phone alone: the app may not use Bluetooth." },
  adapterSilent: { message: () => "Recorded with the phone alone: the adapter did not answer." },
};
