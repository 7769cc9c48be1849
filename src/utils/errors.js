export const isStorageFull = (error) =>
  /database or disk is full|no space left|ENOSPC/i.test(error?.message ?? error);

/** A failure in a driver's words. */
export const explainError = (error) => {
  const message = error?.message ?? String(error);
  if (isStorageFull(error)) {
    return "Your phone's storage is full. Free some space, then try again.";
  }
  if (/Access Handle|NoModificationAllowed/i.test(message)) {
    return "The app is open in another tab. Close that tab, then reload this one.";
  }
  return message;
};
