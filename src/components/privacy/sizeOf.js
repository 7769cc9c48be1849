/** "12 KB", "3.4 MB", in the thousands that a phone's own storage screen uses. */
export const sizeOf = (bytes) =>
  bytes < 999_500 ? `${Math.max(1, Math.round(bytes / 1e3))} KB` : `${(bytes / 1e6).toFixed(1)} MB`;
