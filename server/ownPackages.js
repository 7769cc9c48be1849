// Node looks for a package beside the file that imports it. The analysis lies in ../src, so it would miss the
// packages installed in this folder. Loaded with `--import`, this makes it look here first, then at the root.
import { register } from "node:module";
import { isMainThread } from "node:worker_threads";

const APP_SOURCE = new URL("../src/", import.meta.url).href;

export const resolve = (specifier, context, next) => {
  const isAppsPackage = context.parentURL?.startsWith(APP_SOURCE) && !specifier.startsWith(".");
  return next(specifier, isAppsPackage ? { ...context, parentURL: import.meta.url } : context);
};

if (isMainThread) register(import.meta.url);
