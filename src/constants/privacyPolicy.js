import { MODEL_VENDOR } from "./modelVendor.js";

/** The app shows this, and `npm run policy` writes it to PRIVACY.md for the stores. */
export const PRIVACY_POLICY = {
  title: "Privacy policy",
  summary:
    "Fuel Consumption Analyzer keeps your trips and routes on your phone. It has no account, advertising, tracking, analytics or crash reporting. We, its developer, receive something only when you ask for an AI Report.",
  sections: {
    "What the app keeps on your phone": [
      "Trips that you record or import: their times, and position, height, speed and any engine readings for each second, with their fault codes and reports. Imported files are not uploaded.",
      "Which trips are the same journey. A journey holds no position or address: only its trips, and any name that you give it.",
      "Your vehicles, with a paired adapter's identifier, any fuel price and average consumption that you type, and the date and name of each change that you mark, such as new tyres.",
      "The fill-ups that you enter or import. Each holds its date, amount, odometer reading and cost, but no station, position or note.",
      "Your settings and AI Report credits, the time and folder of your last backup, and the time and size of each AI Report request. The secrets with which the start link and the icon's menu start a trip, and when the link last fired, which are in no export or log.",
      "A short log for finding faults: the app's states, permissions, restarts and errors, and an adapter's start-up dialogue. It holds no date, time of day, position, name or adapter identifier. You can clear it in Settings.",
      "All of this is in the app's private storage, outside cloud and computer backups. The key that locks your own backups is in the phone's keychain.",
    ],
    "What the app asks to use": [
      "Location, to check that you are parked and to record a trip. Once you or your start link start one, it is used in the background too, when the app is closed or not in use. It stays on for a while after a trip ends by itself, in case you drive on.",
      "Bluetooth, to read the engine through an adapter. Motion, to count steps as a sign that you have left the car. Notifications on Android, to show that a trip is being recorded. You can withdraw each permission in your phone's settings.",
    ],
    "When you ask for an AI Report": [
      "Each time, the app asks you first. It then sends one trip's speed, slope, fuel rate, engine speed and coolant temperature for each second, its totals for each driving phase, the car's fuel type and size class, and an average of up to five earlier trips. You can read all of it before it goes.",
      "It never sends a location, date, clock time, VIN, name, fault code, fill-up, price, typed average or marked change. A record of speed and slope can still hint at a route, so it is not anonymous.",
      "Our server computes the trip's figures, answers, and keeps nothing of the trip. It sees your IP address, as any server does, and neither stores nor logs it. To share out reports, it counts each day's requests in memory, in counters that each stand for many addresses.",
      `Our server passes the computed figures to ${MODEL_VENDOR}, whose language model words the report. ${MODEL_VENDOR} gets neither the readings for each second nor your IP address. It handles the figures under its own terms for business customers, may keep them for a time, and may process them outside your country.`,
    ],
    "What else can leave your phone": [
      "When you open a route on the map, Apple or Google sees the area that you look at and your IP address. Google's map also collects details of the device and an identifier. The routes that the app draws need no map.",
      "Your phone's app store is asked for prices and unfinished purchases, and handles any payment. It learns nothing of your trips, and we never see your payment details.",
      "A backup, an export, a trip's file or the log goes only where you save or send it. A backup or export with routes is locked unless you choose otherwise. We never have its key, and nobody can recover it for you.",
      "Other files are not locked, and a trip's file holds positions only if you ask. A file without routes still holds your trips' times and the names that you typed, which can tell a place.",
      "Nothing is sold, or used for advertising.",
    ],
    "Keeping and deleting": [
      "A trip stays until you delete it, and a journey's name is erased with its last trip. You can keep routes always, for 30 days or not at all, and remove them at any time. An expired route is erased when you next open the app. The trip keeps its speeds, its heights relative to the start and its journey.",
      "Delete My Data, in Settings, erases every trip, route, journey, report, vehicle, fill-up, price, typed average, marked change and setting, the log, the record of requests, the secrets that start a trip and the backup key. Backups and shared files stay where you put them, and a locked one then needs your own copy of the key.",
      "It keeps the number of your unspent credits, the identifiers of your purchases, and the fact that the free credits were given, with no dates and no trips. On an iPhone this record can outlast removing the app, and so can a backup key that you have not deleted.",
      "We hold nothing about you, so there is nothing for us to hand over, correct or delete.",
    ],
    "Questions and changes": [
      "Write to the contact address on the app's page in the App Store or on Google Play. This policy changes only with an update of the app.",
    ],
  },
};
