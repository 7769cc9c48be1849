// What a file may hold. Each is checked before the work that it bounds.

/** Twelve hours at ten rows a second fit. */
export const MAX_FILE_MB = 50;
export const MAX_LINES = 1_500_000;
export const MAX_LINE_LENGTH = 100_000;
export const MAX_NUMBER_LENGTH = 40;
export const MAX_DRIVE_H = 48;
const MAX_LOGGED_H = 100;
const MAX_NAMES = 10_000;
/** One a day for 27 years. */
export const MAX_FILL_UPS = 10_000;
const MAX_CARS = 50;
/** Each is held against all others of its day or reading. */
const MAX_ALIKE = 200;

export const checkSize = (size) => {
  if (size > MAX_FILE_MB * 1e6) throw new Error(`The file is larger than ${MAX_FILE_MB} MB.`);
};

export const checkNames = (count) => {
  if (count > MAX_NAMES) throw new Error(`The file names more than ${MAX_NAMES / 1000},000 kinds of value.`);
};

export const checkFillUps = (count) => {
  if (count > MAX_FILL_UPS) throw new Error(`The file holds more than ${MAX_FILL_UPS / 1000},000 fill-ups.`);
};

export const checkCars = (count) => {
  if (count > MAX_CARS) throw new Error(`The file names more than ${MAX_CARS} cars.`);
};

export const checkAlike = (count) => {
  if (count > MAX_ALIKE)
    throw new Error(`More than ${MAX_ALIKE} rows have the same date or odometer reading.`);
};

export const checkLogged = (seconds) => {
  if (seconds > MAX_LOGGED_H * 3600) throw new Error(`The file holds more than ${MAX_LOGGED_H} hours.`);
};
