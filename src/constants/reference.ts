export const REFERENCE_SOURCE_URL =
  'https://www.cdc.gov/steadi/media/pdfs/STEADI-Assessment-30Sec-508.pdf';

export const REFERENCE_CITATION =
  'CDC STEADI, “30-Second Chair Stand” (2017), from Rikli and Jones (1999)';
