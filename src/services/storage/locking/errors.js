import { errorOfKind } from "../../../utils/errors.js";

export const needsKey = () => errorOfKind("needsKey", "This file is locked. It opens only with its key.");

export const wrongKey = () =>
  errorOfKind("wrongKey", "This key does not open this file. Check it, or try the key of an earlier backup.");

export const damagedLock = () =>
  errorOfKind(
    "damagedLock",
    "This locked file is damaged or incomplete. Copy it again, or use another backup.",
  );

export const otherLock = () =>
  errorOfKind(
    "otherLock",
    'This file was locked by another program, or changed since. Unlock it on a computer with "age --decrypt", then import the result.',
  );
