// What the app does with files in its own cache.
import { Directory, FileMode, Paths } from "expo-file-system";

export const cacheFolder = (name) => new Directory(Paths.cache, name);

export const removeIfPresent = (entry) => entry.exists && entry.delete();

/** Answers as `fill` does. */
export const writeInPieces = async (file, fill) => {
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return fill((bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
};

/**
 * Copies a file of the driver's, off the main thread. On Android a handle on the original cannot be relied on:
 * expo-file-system lets the garbage collector close it, and a cloud drive's may not seek.
 */
export const copyIn = async (original, copy) => {
  await original.copy(copy, { overwrite: true });
  // A pipe has no size, and is copied as empty.
  if (!copy.size) copy.write(await original.bytes());
};
