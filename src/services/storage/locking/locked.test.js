import { Decrypter } from "age-encryption";
import { CHUNK_BYTES, KEY, lockedBytes, onBothStreams, settle } from "../../../../test/lockedFiles.js";
import { asFile } from "../../../../test/exportFiles.js";
import { locked } from "./locked.js";
import { unlocked } from "./unlocked.js";

const chunks = (count, afterEach) => async (write) => {
  for (let done = 1; done <= count; done++) {
    await write(new Uint8Array(CHUNK_BYTES));
    afterEach?.(done);
  }
  return "all of it";
};

test("the key as shown is the file's passphrase, and no two files are alike", async () => {
  const [file, again] = [await lockedBytes("Home ", "to work"), await lockedBytes("Home ", "to work")];
  const decrypter = new Decrypter();
  decrypter.addPassphrase(KEY);
  expect(await decrypter.decrypt(file, "text")).toBe("Home to work");
  expect(file.toString("latin1")).toMatch(/^age-encryption.org\/v1\n-> scrypt \S+ 10\n/);
  expect(file.subarray(-28)).not.toEqual(again.subarray(-28));
});

test.each([null, undefined, "", "1234"])("nothing is written under the key %j", async (key) => {
  const write = jest.fn();
  await expect(locked(key, chunks(1))(write)).rejects.toThrow("no key");
  expect(write).not.toHaveBeenCalled();
});

onBothStreams(() => {
  test("the export waits for a slow disk, and its answer comes once all is written", async () => {
    let [writtenBytes, mostAhead] = [0, 0];
    const fill = chunks(30, (done) => (mostAhead = Math.max(mostAhead, done - writtenBytes / CHUNK_BYTES)));
    const answer = await locked(
      KEY,
      fill,
    )(async (bytes) => {
      await settle();
      writtenBytes += bytes.length;
    });
    expect(answer).toBe("all of it");
    expect(writtenBytes).toBe(150 + 16 + 30 * (CHUNK_BYTES + 16));
    expect(mostAhead).toBeLessThan(6);
  });

  // The header, the nonce and ten chunks.
  test.each([1, 2, 3, 6, 11, 12])(
    "a failure of write %i is the error, and the last write",
    async (failing) => {
      const full = new Error("Full.");
      let [writes, filled] = [0, 0];
      const writing = locked(
        KEY,
        chunks(10, (done) => (filled = done)),
      )(() => {
        if (++writes === failing) throw full;
      });
      await expect(writing).rejects.toBe(full);
      await settle();
      expect(writes).toBe(failing);
      expect(filled).toBeLessThan(failing + 5);
    },
  );

  test.each([1, 2, 5])(
    "a stop after %i chunks ends the writing, and what was written proves nothing",
    async (last) => {
      const stopped = new Error("Stopped.");
      const written = [];
      const fill = chunks(last, (done) => {
        if (done === last) throw stopped;
      });
      const writing = locked(
        KEY,
        fill,
      )(async (bytes) => {
        await settle();
        written.push(bytes);
      });
      await expect(writing).rejects.toBe(stopped);
      const count = written.length;
      await settle();
      await settle();
      expect(written).toHaveLength(count);
      const reading = unlocked(asFile(Buffer.concat(written)), KEY).then((file) =>
        file.readBytes(0, file.size),
      );
      await expect(reading).rejects.toMatchObject({ kind: "damagedLock" });
    },
  );
});
