import { isSameName } from "./vehicleName.js";

test.each([
  ["Blue Golf", " blue  GOLF "],
  ["Golf 7", "Golf\u00a07"],
  ["Golf 7", "golf7"],
  ["Golf", "Ｇｏｌｆ"],
  ["Golf", "Go\u200blf\u200e"],
  ["\u0160koda", "s\u030ckoda"],
  ["Großer", "GROSSER"],
  ["Großer", "GROẞER"],
  ["Mini \u2764", "Mini \u2764\ufe0f"],
])("%j and %j are the same name", (a, b) => expect(isSameName(a, b)).toBe(true));

test.each([
  ["Golf", "Golf 2"],
  ["Škoda", "Skoda"],
  ["🚗", "🚙"],
])("%j and %j are not", (a, b) => expect(isSameName(a, b)).toBe(false));
