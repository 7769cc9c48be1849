import * as fc from "fast-check";
import { makeKey, readKey } from "./key.js";

const KEY = "7kq0m-xw1fd-3hrtb-pz6nc-a8vje";

test("a key is five groups of five, and each of its places takes all 32 characters", () => {
  const keys = Array.from({ length: 2000 }, makeKey);
  expect(keys.filter((key) => !/^[0-9a-hjkmnp-tv-z]{5}(-[0-9a-hjkmnp-tv-z]{5}){4}$/.test(key))).toEqual([]);
  expect(new Set(keys).size).toBe(keys.length);
  const counts = [...KEY].map((_, place) => new Set(keys.map((key) => key[place])).size);
  expect(counts).toEqual([...KEY].map((character) => (character === "-" ? 1 : 32)));
});

test.each([
  ["as shown", KEY],
  ["in capitals", KEY.toUpperCase()],
  ["with no dashes", "7kq0mxw1fd3hrtbpz6nca8vje"],
  ["with O for 0, l for 1 and u for v", "7kqOm xwlfd 3hrtb pz6nc a8uje"],
  ["with o for 0, I for 1 and U for v", "7kqom xwIfd 3hrtb pz6nc a8Uje"],
  ["with a notes app's dashes and quotes", "“7kq0m–xw1fd—3hrtb\u2011pz6nc\u2212a8vje.”"],
  ["over several lines", "\uFEFF7kq0m-\r\nxw1fd-\u00AD3hrtb\u200B-\n\tpz6nc\u00A0a8vje\n"],
  ["in full-width letters", "７ｋｑ０ｍ－xw1fd-3hrtb-pz6nc-a8vje"],
  ["after a label", `Key: ${KEY}`],
  ["from a whole note", `Fuel app – backup key\n${KEY.toUpperCase()}\n(new phone, 2026-03-01)`],
])("a key is read %s", (_how, typed) => expect(readKey(typed)).toBe(KEY));

test.each([
  null,
  "",
  KEY.slice(1),
  `${KEY}a`,
  `${KEY}\n${KEY}`,
  KEY.replace("e", "é"),
  `Key: ${KEY.slice(1)}`,
])("%j is no key", (typed) => expect(readKey(typed)).toBeNull());

test("any key is read back in any letter case and spacing", () => {
  const typing = fc.record({
    character: fc.constantFrom(..."0123456789abcdefghjkmnpqrstvwxyz"),
    isCapital: fc.boolean(),
    gap: fc.constantFrom("", " ", "-", " – ", "\r\n"),
  });
  fc.assert(
    fc.property(fc.array(typing, { minLength: 25, maxLength: 25 }), (typings) => {
      const typed = typings.map(
        ({ character, isCapital, gap }) => (isCapital ? character.toUpperCase() : character) + gap,
      );
      expect(readKey(typed.join("")).replaceAll("-", "")).toBe(
        typings.map(({ character }) => character).join(""),
      );
    }),
    { seed: 1 },
  );
});
