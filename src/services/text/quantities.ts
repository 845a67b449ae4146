/** For nouns with a regular plural. Hermes has no `Intl.PluralRules`. */
export function pluralizeNoun(count: number, noun: string): string {
  return count === 1 ? noun : `${noun}s`;
}

export function formatQuantity(count: number, noun: string): string {
  return `${count} ${pluralizeNoun(count, noun)}`;
}
