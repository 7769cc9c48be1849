export const isStorageFull = (error) =>
  /database or disk is full|no space left|ENOSPC/i.test(error?.message ?? error);

/** SQLite's words for a file whose pages, header or list of tables are damaged. */
export const isDamagedFile = (error) =>
  /disk image is malformed|malformed database schema|file is not a database|no such table/.test(
    error?.message,
  );

const isOpenElsewhere = (error) => /Access Handle|NoModificationAllowed/i.test(error?.message ?? error);

/** Nothing is wrong with the stored trips: another tab has them, or a newer version of the app saved them. */
export const isOutOfReach = (error) => isOpenElsewhere(error) || /newer version/.test(error?.message);

/** A failure in a driver's words. */
export const explainError = (error) => {
  const message = error?.message ?? String(error);
  if (isStorageFull(error)) {
    return "Your phone's storage is full. Free some space, then try again.";
  }
  if (isOpenElsewhere(error)) {
    return "The app is open in another tab. Close that tab, then reload this one.";
  }
  if (isDamagedFile(error)) {
    return "The file that holds your trips is damaged. An export saves all that can still be read.";
  }
  if (/disk I\/O error|unable to open database file/.test(message)) {
    return "Your phone's storage could not be used. Free some space or restart the phone, then try again.";
  }
  return message;
};
