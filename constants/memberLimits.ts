import { MINUTE_MS } from './time';

export const MIN_DISPLAY_NAME_LENGTH = 2;
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MIN_PASSWORD_LENGTH = 8;

export const MAX_POST_LENGTH = 1000;
export const MAX_PHOTO_COUNT = 4;
export const MAX_PHOTO_EDGE_PX = 2048;
export const MAX_PHOTO_BYTES = 10_000_000;
/** An upload may take any time, but fails after this long without progress. */
export const UPLOAD_STALL_TIMEOUT_MS = MINUTE_MS;

export const MAX_REPORT_DETAILS_LENGTH = 500;
export const MAX_CRASH_MESSAGE_LENGTH = 2000;
export const MAX_CRASH_STACK_LENGTH = 20_000;
