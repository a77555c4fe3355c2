/**
 * The fewest insertions, deletions, substitutions and adjacent transpositions that turn `source` into `target`,
 * or undefined if that exceeds `maxEdits`. For one or two edits, trying each is far faster than filling a matrix.
 */
export function countEdits(source: string, target: string, maxEdits: number): number | undefined {
  if (!isWithinEdits(source, 0, target, 0, maxEdits)) return undefined;
  let editCount = 0;
  while (!isWithinEdits(source, 0, target, 0, editCount)) editCount++;
  return editCount;
}

/** Compares `source` from index `i` with `target` from index `j`. */
function isWithinEdits(source: string, i: number, target: string, j: number, maxEdits: number): boolean {
  const lengthDifference = Math.abs(source.length - i - (target.length - j));
  if (lengthDifference > maxEdits) return false;
  if (i === source.length || j === target.length) return true;
  if (source[i] === target[j]) return isWithinEdits(source, i + 1, target, j + 1, maxEdits);
  if (maxEdits === 0) return false;

  const isTransposition = source[i] === target[j + 1] && source[i + 1] === target[j];
  return (
    (isTransposition && isWithinEdits(source, i + 2, target, j + 2, maxEdits - 1)) ||
    isWithinEdits(source, i + 1, target, j + 1, maxEdits - 1) || // Substitution
    isWithinEdits(source, i + 1, target, j, maxEdits - 1) || // Deletion
    isWithinEdits(source, i, target, j + 1, maxEdits - 1) // Insertion
  );
}
