/** The file that `fill` writes, and what `fill` answers. Blobs live outside the page's memory, and large ones on disk. */
export const blobOf = async (fill, type) => {
  const pieces = [];
  const answer = await fill((bytes) => pieces.push(new Blob([bytes])));
  return { blob: new Blob(pieces, { type }), answer };
};

export const readBlob = async (blob, offset, length) =>
  new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
