import { MAX_AGE, MIN_AGE } from '../../constants/limits';
import type { Profile, TestResult } from '../userData/schema';

type ParsedBirthYear =
  { isValid: true; birthYear: number | null } | { isValid: false; message: string };

/** Empty `text` is valid, because the birth year is optional. */
export function parseBirthYear(text: string, currentYear: number): ParsedBirthYear {
  const digits = text.trim();
  if (digits === '') return { isValid: true, birthYear: null };
  if (!/^\d{4}$/.test(digits)) {
    return { isValid: false, message: 'Enter the year as four digits, such as 1948.' };
  }
  const birthYear = Number(digits);
  const age = currentYear - birthYear;
  if (age < 0) {
    return { isValid: false, message: `${digits} is in the future. Please check the year.` };
  }
  if (age < MIN_AGE) {
    return {
      isValid: false,
      message: `That makes you under ${MIN_AGE}. Upstanding is for adults. Please check the year.`,
    };
  }
  if (age > MAX_AGE) {
    return { isValid: false, message: `That makes you over ${MAX_AGE}. Please check the year.` };
  }
  return { isValid: true, birthYear };
}

export function createProfileSnapshot(
  { birthYear, sex }: Profile,
  takenAt: string,
): Pick<TestResult, 'ageAtTest' | 'sexAtTest'> {
  const testYear = new Date(takenAt).getFullYear();
  return { ageAtTest: birthYear === null ? null : testYear - birthYear, sexAtTest: sex };
}
