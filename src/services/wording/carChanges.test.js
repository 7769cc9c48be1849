import { effectInWords, latestEffectInWords } from "./carChanges.js";

const effect = (verdict, share, range, more) => ({
  ...{ change: { name: "Roof box" }, together: [], isTrafficOut: true, verdict, share, range },
  ...more,
});

test.each([
  [
    effect("more", 0.071, [0.03, 0.112]),
    "About 7% more fuel since “Roof box” (3 to 11%), with traffic taken out.",
  ],
  [
    effect("less", -0.07, [-0.11, -0.03]),
    "About 7% less fuel since “Roof box” (3 to 11%), with traffic taken out.",
  ],
  [
    effect("more", 0.2, [0.1, 0.3], { isTrafficOut: false }),
    "About 20% more fuel since “Roof box” (10 to 30%), by the tanks alone.",
  ],
  [
    effect("same", 0.01, [-0.002, 0.03]),
    "About the same fuel since “Roof box” (0 to +3%), with traffic taken out.",
  ],
  [
    effect("unclear", 0.01, [-0.04, 0.07]),
    "No clear difference in fuel since “Roof box” (−4 to +7%), with traffic taken out.",
  ],
  [
    effect("tooSoon", 0.2, [-0.1, 0.5]),
    "Too soon to tell the effect of “Roof box”. More full fill-ups will show it.",
  ],
  [
    effect("nothingBefore", null, null),
    "No fuel was measured before “Roof box”, so there is nothing to compare with.",
  ],
])("a vehicle says what its latest change did: %#", (latest, sentence) => {
  expect(latestEffectInWords(latest)).toBe(sentence);
});

test("changes with nothing measured between them are named together, so that neither is credited with both", () => {
  const both = effect("less", -0.05, [-0.08, -0.02], { together: [{ name: "Service" }] });
  expect(latestEffectInWords(both)).toMatch(/^About 5% less fuel since “Roof box” and “Service” \(2 to 8%\)/);
  expect(effectInWords(both)).toMatch(/after this change and “Service” .* tell them apart\.$/);
  const three = { ...both, together: [{ name: "Service" }, { name: "Tyres" }] };
  expect(latestEffectInWords(three)).toMatch("since “Roof box” and 2 other changes (");
});

test("a change that the next one followed too soon promises nothing", () => {
  expect(effectInWords(effect("unclear", null, null))).toBe(
    "The trips and tanks on either side of this change are too few or too unlike to compare.",
  );
});
