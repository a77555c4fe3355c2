/**
 * The key under which SKUs and category names are compared. Texts that PostgreSQL's `lower` makes equal
 * have equal keys: unlike it, `toLowerCase` adds a combining dot to İ and gives Σ a final form.
 */
export function getCaseKey(text: string): string {
  return text.replaceAll('İ', 'i').toLowerCase().replaceAll('ς', 'σ');
}
