/** Levels of folders under a shared folder or the file room. */
export const MAX_DEPTH = 10;
export const MAX_SELECTION = 100;
export const MAX_ZIP_ITEMS = 20_000;
export const MAX_INVITES_AT_ONCE = 50;
/** For one organization. A resent invite counts too. */
export const MAX_INVITES_PER_DAY = 5000;
export const TRASH_DAYS = 30;
export const REMINDER_DAYS = 3;
