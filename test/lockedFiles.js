import { locked } from "../src/services/storage/locking/locked.js";

export const KEY = "7kq2m-xw9fd-3hrtb-pz6nc-a8vje";
/** What age seals at a time. */
export const CHUNK_BYTES = 64 * 1024;

const NAMES = ["ReadableStream", "WritableStream", "TransformStream"];
const nodeStreams = Object.fromEntries(NAMES.map((name) => [name, globalThis[name]]));

/** Declares the tests once on Node's streams, and once on those that Expo gives a phone. */
export const onBothStreams = (declare) => {
  describe("on Node's streams", declare);
  describe("on a phone's streams", () => {
    beforeAll(() => {
      for (const name of NAMES) delete globalThis[name];
      jest.isolateModules(() => require("expo/virtual/streams.js"));
    });
    afterAll(() => Object.assign(globalThis, nodeStreams));
    declare();
  });
};

/** The locked file that holds these pieces of text or bytes. */
export const lockedBytes = async (...pieces) => {
  const written = [];
  const fill = async (write) => {
    for (const piece of pieces) await write(Buffer.from(piece));
  };
  await locked(KEY, fill)((bytes) => written.push(bytes));
  return Buffer.concat(written);
};

/** Lets every stream do what it still would. */
export const settle = () => new Promise(setImmediate);
