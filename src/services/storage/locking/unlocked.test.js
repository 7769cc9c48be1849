import { Encrypter, armor, generateIdentity, identityToRecipient } from "age-encryption";
import * as fc from "fast-check";
import { asFile } from "../../../../test/exportFiles.js";
import { CHUNK_BYTES, KEY, lockedBytes, onBothStreams, settle } from "../../../../test/lockedFiles.js";
import { isLocked } from "./header.js";
import { unlocked } from "./unlocked.js";

const HEADER_BYTES = 150;
const PAYLOAD_START = HEADER_BYTES + 16;
const SEALED_BYTES = CHUNK_BYTES + 16;

const patterned = (length) => Buffer.alloc(length).map((_, place) => place % 251);
const readAll = async (bytes, key = KEY) => {
  const file = await unlocked(asFile(bytes), key);
  return Buffer.from(await file.readBytes(0, file.size));
};
const kindOf = (bytes, key) =>
  readAll(bytes, key).then(
    () => "opened",
    ({ kind }) => kind,
  );
const flipped = (bytes, place, bit = 0) =>
  Buffer.from(bytes).fill(bytes[place] ^ (1 << bit), place, place + 1);
const without = (bytes, start, length = 1) =>
  Buffer.concat([bytes.subarray(0, start), bytes.subarray(start + length)]);
const edited = (bytes, from, to) => Buffer.from(bytes.toString("latin1").replace(from, to), "latin1");

let small, large;
beforeAll(async () => {
  small = await lockedBytes("Home to work");
  large = await lockedBytes(patterned(3 * CHUNK_BYTES));
});

describe("the key", () => {
  test("opens the file however it is typed", async () =>
    expect(String(await readAll(small, KEY.toUpperCase().replaceAll("-", " ")))).toBe("Home to work"));

  test.each([KEY.replace("7", "8"), KEY.replace(/e$/, "f"), "password", null])("is wrong as %j", (key) =>
    expect(unlocked(asFile(small), key)).rejects.toMatchObject({ kind: "wrongKey" }),
  );

  test("is needed by a locked file only", async () => {
    expect(await isLocked(asFile(small))).toBe(true);
    for (const text of ["", '{"format":"fuel-consumption-analyzer"}', "age,name\n3,Polo\n"])
      expect(await isLocked(asFile(text))).toBe(false);
  });
});

describe("the header", () => {
  test.each([
    ["changed", flipped],
    ["missing", without],
  ])("with a %s byte passes for a wrong key only in what the key opens", async (_how, damage) => {
    const start = small.toString("latin1");
    const [type, secret] = [start.indexOf("scrypt "), start.indexOf("\n---")];
    const allowed = (place) => {
      if (place < type || place >= secret) return ["damagedLock"];
      return place < type + "scrypt ".length ? ["otherLock"] : ["damagedLock", "otherLock", "wrongKey"];
    };
    for (let place = 0; place < PAYLOAD_START; place++) {
      const bytes = damage(small, place);
      expect([place, await isLocked(asFile(bytes)).catch(() => true)]).toEqual([place, true]);
      expect({ [place]: allowed(place) }).toEqual({ [place]: expect.arrayContaining([await kindOf(bytes)]) });
    }
  });

  test.each([
    ["line", "x"],
    ["list of recipients", "-> X25519 a\n\n"],
  ])("with an endless %s is refused from its start", async (_what, filler) => {
    const opening = Buffer.from("age-encryption.org/v1\n");
    const readBytes = jest.fn(async (_offset, length) =>
      Buffer.concat([opening, Buffer.alloc(length, filler)], length),
    );
    await expect(unlocked({ size: 1e9, readBytes }, KEY)).rejects.toMatchObject({ kind: "damagedLock" });
    expect(readBytes).toHaveBeenCalledTimes(2);
  });

  const forRecipient = async () => {
    const encrypter = new Encrypter();
    encrypter.addRecipient(await identityToRecipient(await generateIdentity()));
    return encrypter.encrypt("Home to work");
  };
  test.each([
    ["a recipient", forRecipient],
    ["armour", () => armor.encode(small)],
    ...["11", "18", "9999"].map((factor) => [
      `a work factor of ${factor}`,
      () => edited(small, " 10\n", ` ${factor}\n`),
    ]),
  ])("with %s is refused before a key is asked for, with the way out", async (_what, make) => {
    const refusal = { kind: "otherLock", message: expect.stringContaining("age --decrypt") };
    await expect(isLocked(asFile(await make()))).rejects.toMatchObject(refusal);
    await expect(readAll(await make())).rejects.toMatchObject(refusal);
  });
});

onBothStreams(() => {
  test("any reads, in any order, give what was written in any pieces", () => {
    const nearBorder = fc
      .tuple(fc.nat(2), fc.oneof(fc.integer({ min: -1, max: 1 }), fc.nat(CHUNK_BYTES)))
      .map(([count, more]) => Math.max(0, count * CHUNK_BYTES + more));
    const reads = fc.array(fc.tuple(nearBorder, nearBorder), { maxLength: 4 });
    return fc.assert(
      fc.asyncProperty(nearBorder, nearBorder, reads, async (size, cut, places) => {
        const plain = patterned(size);
        const file = await unlocked(
          asFile(await lockedBytes(plain.subarray(0, cut), plain.subarray(cut))),
          KEY,
        );
        expect(file.size).toBe(size);
        for (const [offset, length] of [...places, [0, size]])
          expect(plain.subarray(offset, offset + length).equals(await file.readBytes(offset, length))).toBe(
            true,
          );
      }),
      {
        seed: 1,
        numRuns: 20,
        examples: [
          [0, 0, []],
          [2 * CHUNK_BYTES, 1, []],
        ],
      },
    );
  });

  test("a changed or missing byte, or a cut, anywhere after the header is damage", () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(flipped, without, (bytes, place) => bytes.subarray(0, place)),
        fc.integer({ min: HEADER_BYTES, max: large.length - 1 }),
        async (damage, place) => expect(await kindOf(damage(large, place))).toBe("damagedLock"),
      ),
      { seed: 2, numRuns: 30 },
    ));

  const chunk = (n) =>
    large.subarray(PAYLOAD_START + n * SEALED_BYTES, PAYLOAD_START + (n + 1) * SEALED_BYTES);
  const ofChunks =
    (...order) =>
    () =>
      Buffer.concat([large.subarray(0, PAYLOAD_START), ...order.map(chunk)]);
  test.each([
    ["a cut in the header", () => large.subarray(0, 100)],
    ["a cut after the header", () => large.subarray(0, HEADER_BYTES)],
    ["a cut before the first chunk", ofChunks()],
    ["a cut that leaves the size of an empty file", () => large.subarray(0, PAYLOAD_START + 16)],
    ["a cut at a chunk's border", ofChunks(0, 1)],
    ["a lost chunk", ofChunks(0, 2)],
    ["two chunks swapped", ofChunks(1, 0, 2)],
    ["a line end after a full chunk", () => Buffer.concat([large, Buffer.from("\n")])],
    ["padding after a full chunk", () => Buffer.concat([large, Buffer.alloc(512)])],
    ["two files in one", () => Buffer.concat([small, small])],
    ["Windows' line ends", () => edited(small, /\n/g, "\r\n")],
    ["saving it as text", () => Buffer.from(small.toString())],
  ])("%s is damage", async (_what, make) => expect(await kindOf(make())).toBe("damagedLock"));

  test("the file is read only a little ahead, and never between two calls, when it may be closed", async () => {
    const { size, readBytes } = asFile(await lockedBytes(patterned(20 * CHUNK_BYTES)));
    const spy = jest.fn(readBytes);
    const file = await unlocked({ size, readBytes: spy }, KEY);
    await file.readBytes(0, 3 * CHUNK_BYTES);
    expect(spy.mock.lastCall[0]).toBeLessThan(10 * CHUNK_BYTES);
    spy.mockClear();
    await settle();
    expect(spy).not.toHaveBeenCalled();
  });

  test("a read that fails is not called damage", async () => {
    const failure = new Error("The drive has gone.");
    const readBytes = async (offset, length) =>
      offset > CHUNK_BYTES ? Promise.reject(failure) : large.subarray(offset, offset + length);
    const reading = unlocked({ size: large.length, readBytes }, KEY).then((file) =>
      file.readBytes(0, file.size),
    );
    await expect(reading).rejects.toBe(failure);
  });
});
