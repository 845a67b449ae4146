/** The same ids are registered in App Store Connect and the Play Console. */
export const PRODUCT_IDS = {
  month: 'upstanding_monthly',
  year: 'upstanding_yearly',
} as const;
