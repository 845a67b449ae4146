const NO_BREAK_SPACE = '\u00A0';
/** Shorter text is a label, which may need to break anywhere in a narrow column. */
const MIN_TEXT_LENGTH = 17;
/** A narrower line cannot be sure to hold the joined words. */
const MIN_LINE_WIDTH_EM = 7;
/** Stops at a hyphen, where joined words would break instead. */
const LAST_WORDS_PATTERN = / ([^-]{1,11})$/;

/** Keeps a short last word, such as the day in "March 17", from wrapping onto a line by itself. */
export function joinLastWords(text: string, lineWidthEm: number): string {
  if (text.length < MIN_TEXT_LENGTH || lineWidthEm < MIN_LINE_WIDTH_EM) return text;
  return text.replace(
    LAST_WORDS_PATTERN,
    (_match, lastWords: string) => ` ${lastWords.replaceAll(' ', NO_BREAK_SPACE)}`,
  );
}
