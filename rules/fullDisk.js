export const FULL_DISK = "This phone's storage is full. Free some space, such as old videos.";

const SIGNS = [
  /database or disk is full/,
  // SQLite undoes a transaction by itself when the disk fills. expo-sqlite then tries to undo it
  // too, and throws that error in place of the first.
  /cannot rollback - no transaction is active/,
  /ENOSPC|No space left on device/,
  /out of space|enough space/,
  /QuotaExceededError/,
];

/** Native modules pass on the system's words and no code, from SQLite, Android, iOS or a browser. */
export const isDiskFull = (error) =>
  SIGNS.some((sign) => sign.test(`${error.name}: ${error.message}`));
