import { explainError } from "../../src/utils/errors.js";

const FILE_PROBLEMS = {
  ENOENT: "There is no such file or folder.",
  EACCES: "The file may not be used.",
  EISDIR: "This is a folder, not a file.",
};

/** An error that names its file and says its cause. */
export const problemWith = (file, error) =>
  new Error(`${file}: ${FILE_PROBLEMS[error.code] ?? explainError(error)}`);
