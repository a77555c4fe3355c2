export interface Problem {
  /** A short title, shared by all problems of one kind. The preview groups by it. */
  reason: string;
  message: string;
}

/** Thrown to skip one row. The rest of the file is still imported. */
export class RowError extends Error {
  override readonly name = 'RowError';
  readonly problem: Problem;

  constructor(reason: string, message: string) {
    super(message);
    this.problem = { reason, message };
  }
}

const MAX_EXCERPT_LENGTH = 60;

export function truncateText(text: string, maxLength = MAX_EXCERPT_LENGTH): string {
  if (text.length <= maxLength) return text;
  // PostgreSQL rejects half of a surrogate pair.
  return `${text.slice(0, maxLength - 1).replace(/\p{Surrogate}$/u, '')}…`;
}

export function quoteCell(cell: string | number): string {
  return `"${truncateText(String(cell))}"`;
}
