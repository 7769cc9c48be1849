const BETWEEN_NAMES = " / ";
/** What an export takes. */
const MAX_LENGTH = 1000;

/** All that the driver typed for what has become one thing, each once, and the same in any order. */
export const joinNames = (names) => {
  const parts = new Set(names.flatMap((name) => name.split(BETWEEN_NAMES)));
  const withAll = names.find((name) => new Set(name.split(BETWEEN_NAMES)).size === parts.size);
  return withAll ?? [...parts].sort().join(BETWEEN_NAMES).slice(0, MAX_LENGTH);
};
