/** A storage fault that the user must be told about. */
export type StorageProblem =
  /** A change to a user file was not written. */
  | 'saveFailed'
  /** A user file could not be read; it is unchanged. */
  | 'readFailed'
  /** A user file was invalid and has been renamed; its backup, if valid, is in use. */
  | 'corruptFilePreserved'
  /** A user file comes from a later release; it is unchanged, and changes are not written. */
  | 'newerFormat'
  /** A downloaded day was not written, so it is unavailable offline. */
  | 'daySaveFailed';
