export const USER_DATA_KEY = 'upstanding/userData';
export const ENTITLEMENT_KEY = 'upstanding/entitlement';
export const RECOVERY_KEY_PREFIX = 'upstanding/recovery/';
