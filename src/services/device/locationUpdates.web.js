import { toFixes } from "./locationFix.js";

let task = null;
let watchId = null;

export const defineLocationTask = (handlers) => {
  task = handlers;
};

export const startLocationUpdates = async () => {
  watchId ??= navigator.geolocation.watchPosition(
    (position) => task.onFixes(toFixes([position])),
    (error) => task.onFailure(error),
    { enableHighAccuracy: true, maximumAge: 0 },
  );
};

export const stopLocationUpdates = async () => {
  if (watchId !== null) navigator.geolocation.clearWatch(watchId);
  watchId = null;
};

export const forgetLocationTask = stopLocationUpdates;
