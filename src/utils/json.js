/** The value that stored text holds, or null if it is missing or damaged. */
export const parseJson = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};
