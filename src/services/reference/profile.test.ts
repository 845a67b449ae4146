import { createProfileSnapshot, parseBirthYear } from './profile';

describe('parseBirthYear in 2026', () => {
  test.each([
    ['1948', 1948],
    [' 1948 ', 1948],
    ['2008', 2008],
    ['1906', 1906],
    ['', null],
    ['  ', null],
  ])('accepts %j', (text, birthYear) => {
    expect(parseBirthYear(text, 2026)).toEqual({ isValid: true, birthYear });
  });

  test.each([
    ['48', 'four digits'],
    ['19480', 'four digits'],
    ['19a8', 'four digits'],
    ['-948', 'four digits'],
    ['1e03', 'four digits'],
    ['1948.', 'four digits'],
    ['2027', '2027 is in the future'],
    ['2026', 'under 18'],
    ['2009', 'under 18'],
    ['1905', 'over 120'],
    ['0000', 'over 120'],
  ])('refuses %j with "%s"', (text, expectedCause) => {
    expect(parseBirthYear(text, 2026)).toEqual({
      isValid: false,
      message: expect.stringContaining(expectedCause),
    });
  });
});

describe('createProfileSnapshot', () => {
  test.each([
    ['2026-12-31T23:30:00-08:00', 59],
    ['2027-01-01T00:30:00-08:00', 60],
  ])('a test at %s uses its local year, age %i', (takenAt, ageAtTest) => {
    expect(createProfileSnapshot({ birthYear: 1967, sex: 'male' }, takenAt)).toEqual({
      ageAtTest,
      sexAtTest: 'male',
    });
  });

  test('is empty without a profile', () => {
    expect(createProfileSnapshot({ birthYear: null, sex: null }, '2026-06-10T17:00:00Z')).toEqual({
      ageAtTest: null,
      sexAtTest: null,
    });
  });
});
