/** Formats a Markdown table with aligned columns. */
export function formatTable(header: string[], rows: string[][]): string {
  const widths = header.map((title, index) =>
    Math.max(title.length, ...rows.map((row) => row[index]?.length ?? 0)),
  );
  const separator = widths.map((width) => '-'.repeat(width));
  return [header, separator, ...rows]
    .map(
      (row) => `| ${widths.map((width, index) => (row[index] ?? '').padEnd(width)).join(' | ')} |`,
    )
    .join('\n');
}

export function formatShare(matchCount: number, totalCount: number): string {
  if (totalCount === 0) return 'n/a';
  return `${((100 * matchCount) / totalCount).toFixed(1)}% (${matchCount}/${totalCount})`;
}
