const LOOKS = {
  more: { icon: "arrow-top-right", tone: "warning" },
  less: { icon: "arrow-bottom-right", tone: "good" },
  same: { icon: "arrow-right" },
};

/** The `icon` and `tone` of a row about a change's effect, or about none. */
export const lookOf = (effect) => LOOKS[effect?.verdict] ?? { icon: "car-wrench", tone: "secondary" };
