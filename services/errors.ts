/** Errors that reach the user, and their wording. */

/** An expected refusal or failure whose message is written for the user. */
export class UserFacingError extends Error {}

export const STORAGE_FULL_MESSAGE = 'Storage is full. Free some space on this device, then try again.';
/** SQLITE_FULL reaches JavaScript only as message text. */
export const SQLITE_FULL_TEXT = 'database or disk is full';

/** Errors from native modules and workers are not always instances of this realm's Error. */
function isErrorLike(value: unknown): value is Error {
  return typeof value === 'object' && value !== null && 'message' in value;
}

/** One or two sentences that tell the user why an operation failed. */
export function describeError(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  // A wrapping error quotes the SQL and its parameters, so only its cause is classified or shown.
  if (isErrorLike(error) && error.cause !== undefined) return describeError(error.cause);
  const message = isErrorLike(error) ? error.message : String(error);
  return message.includes(SQLITE_FULL_TEXT)
    ? STORAGE_FULL_MESSAGE
    : `Something went wrong (${message}). Try again.`;
}
