/** Those of `texts` that the browser's own files or local storage hold. */
export const foundInBrowser = (page, texts) =>
  page.evaluate(async (wanted) => {
    const read = async (entry) => {
      if (entry.kind === "file") {
        // A file that the app writes to meanwhile has to be read again.
        return (await entry.getFile()).text().catch(() => read(entry));
      }
      return (await Promise.all((await Array.fromAsync(entry.values())).map(read))).join();
    };
    const stored = (await read(await navigator.storage.getDirectory())) + JSON.stringify(localStorage);
    return wanted.filter((text) => stored.includes(text));
  }, texts);
