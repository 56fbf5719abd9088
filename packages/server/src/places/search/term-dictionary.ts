// A trie of terms that finds those beginning with a text, allowing typing errors.

export interface TermMatch<Value> {
  term: string;
  values: Value[];
  /** Inserted, omitted, replaced or transposed letters. */
  editCount: number;
  /** True if the text matches only the beginning of the term. */
  isPrefix: boolean;
}

/**
 * The terms are kept sorted. The range of those that share their first `depth`
 * letters is then a trie node, at no cost in memory.
 */
interface TrieNode {
  start: number;
  end: number;
  depth: number;
}

/**
 * Computes the row of the Damerau-Levenshtein matrix for the first `depth`
 * letters of `term` from the rows above it, and returns the row's minimum.
 */
function computeRow(
  rows: Uint8Array[],
  text: string,
  term: string,
  depth: number
): number {
  const row = (rows[depth] ??= new Uint8Array(text.length + 1));
  const previousRow = rows[depth - 1];
  const letter = term.charCodeAt(depth - 1);
  const previousLetter = term.charCodeAt(depth - 2);
  let minimum = (row[0] = depth);
  for (let column = 1; column <= text.length; column++) {
    const textLetter = text.charCodeAt(column - 1);
    let distance = Math.min(
      previousRow[column] + 1,
      row[column - 1] + 1,
      previousRow[column - 1] + (textLetter === letter ? 0 : 1)
    );
    if (
      textLetter === previousLetter &&
      text.charCodeAt(column - 2) === letter
    ) {
      distance = Math.min(distance, rows[depth - 2][column - 2] + 1);
    }
    row[column] = distance;
    minimum = Math.min(minimum, distance);
  }
  return minimum;
}

export class TermDictionary<Value> {
  private readonly terms: string[];
  private readonly values: Value[][];

  constructor(valuesByTerm: Map<string, Value[]>) {
    this.terms = [...valuesByTerm.keys()].sort();
    this.values = this.terms.map(term => valuesByTerm.get(term) ?? []);
  }

  /** Finds the terms that equal or begin with `text` after at most `maxEditCount` edits. */
  findMatches(text: string, maxEditCount: number): TermMatch<Value>[] {
    return maxEditCount === 0
      ? this.findExactMatches(text)
      : this.findFuzzyMatches(text, maxEditCount);
  }

  private findExactMatches(text: string): TermMatch<Value>[] {
    const matches: TermMatch<Value>[] = [];
    let index = this.findPartitionPoint(
      0,
      this.terms.length,
      term => term < text
    );
    for (; this.terms.at(index)?.startsWith(text); index++) {
      matches.push(this.createMatch(index, 0, this.terms[index] !== text));
    }
    return matches;
  }

  private findFuzzyMatches(
    text: string,
    maxEditCount: number
  ): TermMatch<Value>[] {
    const matches: TermMatch<Value>[] = [];
    const rows = [new Uint8Array(text.length + 1).map((_, column) => column)];

    // `prefixEditCount` is the least distance of `text` to a shorter prefix.
    const visitNode = (
      { start, end, depth }: TrieNode,
      prefixEditCount: number
    ) => {
      const termEditCount = rows[depth][text.length];
      const editCount = Math.min(termEditCount, prefixEditCount);
      let childStart = start;
      if (start < end && this.terms[start].length === depth) {
        if (editCount <= maxEditCount) {
          matches.push(
            this.createMatch(start, editCount, termEditCount > editCount)
          );
        }
        childStart++;
      }
      while (childStart < end) {
        const term = this.terms[childStart];
        const childEnd = this.findPartitionPoint(
          childStart + 1,
          end,
          other => other.charCodeAt(depth) === term.charCodeAt(depth)
        );
        const rowMinimum = computeRow(rows, text, term, depth + 1);
        if (Math.min(rowMinimum, editCount) <= maxEditCount) {
          visitNode(
            { start: childStart, end: childEnd, depth: depth + 1 },
            editCount
          );
        }
        childStart = childEnd;
      }
    };

    visitNode({ start: 0, end: this.terms.length, depth: 0 }, Infinity);
    return matches;
  }

  private createMatch(
    index: number,
    editCount: number,
    isPrefix: boolean
  ): TermMatch<Value> {
    return {
      term: this.terms[index],
      values: this.values[index],
      editCount,
      isPrefix,
    };
  }

  /** Binary search for the first index from `start` to `end` whose term fails `isBefore`. */
  private findPartitionPoint(
    start: number,
    end: number,
    isBefore: (term: string) => boolean
  ): number {
    let low = start;
    let high = end;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (isBefore(this.terms[middle])) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
