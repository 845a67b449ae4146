export const MAX_STAND_COUNT = 99;
/** The smallest change in stands that exceeds the test's measurement error. */
export const MIN_DETECTABLE_CHANGE = 3;

export const MIN_AGE = 18;
export const MAX_AGE = 120;

export const PLAN_DAY_COUNT = 30;
export const FREE_DAY_COUNT = 3;
export const MAX_LEVEL = 10;

/** More markers than this overlap on a 320-point screen. */
export const MAX_CHART_POINT_COUNT = 12;

/** Android's AsyncStorage accepts a value over about 2 MB but cannot read it back. */
export const MAX_STORED_BYTES = 1_900_000;
export const MAX_BACKUP_MEGABYTES = 5;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;
