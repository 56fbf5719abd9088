// A trie of terms that finds those beginning with a text, allowing typing errors.
import { groupBy } from '../group-by.js';

export interface TermMatch<Value> {
  text: string;
  values: Value[];
  /** Inserted, omitted, replaced or transposed letters. */
  editCount: number;
  /** True if only the beginning of the term matches. */
  isPrefix: boolean;
}

/** The most edits allowed to match a whole term, and to match the beginning of one. */
export interface EditLimits {
  term: number;
  prefix: number;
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

/** The Damerau-Levenshtein distances between a text and the prefixes on a path through the trie. */
class DistanceMatrix {
  private readonly rows: number[][];

  /** Every distance above `maxDistance` is treated alike. */
  constructor(
    private readonly text: string,
    private readonly maxDistance: number
  ) {
    this.rows = [
      Array.from({ length: text.length + 1 }, (_, column) => column),
    ];
  }

  /** Returns the distance between the whole text and the prefix of length `depth`. */
  getDistance(depth: number): number {
    return this.rows[depth][this.text.length];
  }

  /** Computes the row for the first `depth` letters of `term`, and returns its minimum. */
  computeRow(term: string, depth: number): number {
    const { rows, text, maxDistance } = this;
    const row = (rows[depth] ??= new Array<number>(text.length + 1).fill(
      maxDistance + 1
    ));
    const previousRow = rows[depth - 1];
    const letter = term.charCodeAt(depth - 1);
    row[0] = depth;
    let minimum = depth;
    // Cells further from the diagonal exceed maxDistance.
    const lastColumn = Math.min(text.length, depth + maxDistance);
    for (
      let column = Math.max(1, depth - maxDistance);
      column <= lastColumn;
      column++
    ) {
      const textLetter = text.charCodeAt(column - 1);
      const isTransposed =
        depth > 1 &&
        column > 1 &&
        textLetter === term.charCodeAt(depth - 2) &&
        letter === text.charCodeAt(column - 2);
      row[column] = Math.min(
        previousRow[column] + 1,
        row[column - 1] + 1,
        previousRow[column - 1] + (textLetter === letter ? 0 : 1),
        isTransposed ? rows[depth - 2][column - 2] + 1 : maxDistance + 1
      );
      minimum = Math.min(minimum, row[column]);
    }
    return minimum;
  }
}

export class TermDictionary<Value> {
  private readonly terms: string[];
  private readonly values: Value[][];

  constructor(entries: [term: string, value: Value][]) {
    const entriesByTerm = groupBy(entries, ([term]) => term);
    this.terms = [...entriesByTerm.keys()].sort();
    this.values = this.terms.map(
      term => entriesByTerm.get(term)?.map(([, value]) => value) ?? []
    );
  }

  /** Finds the terms that equal or begin with `text`. */
  findExactMatches(text: string): TermMatch<Value>[] {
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

  /** Finds the terms that equal or begin with `text` after the edits that `limits` allow. */
  findMatches(text: string, limits: EditLimits): TermMatch<Value>[] {
    if (limits.term === 0) return this.findExactMatches(text);
    const matches: TermMatch<Value>[] = [];
    const matrix = new DistanceMatrix(text, limits.term);

    // `prefixDistance` is the least allowed distance of `text` to a shorter prefix.
    const visitNode = (
      { start, end, depth }: TrieNode,
      prefixDistance: number
    ) => {
      const distance = matrix.getDistance(depth);
      const editCount = Math.min(distance, prefixDistance);
      let childStart = start;
      if (start < end && this.terms[start].length === depth) {
        if (editCount <= limits.term) {
          matches.push(
            this.createMatch(start, editCount, editCount < distance)
          );
        }
        childStart++;
      }
      const childPrefixDistance =
        editCount <= limits.prefix ? editCount : Infinity;
      while (childStart < end) {
        const term = this.terms[childStart];
        const childEnd = this.findPartitionPoint(
          childStart + 1,
          end,
          other => other.charCodeAt(depth) === term.charCodeAt(depth)
        );
        const rowMinimum = matrix.computeRow(term, depth + 1);
        if (Math.min(rowMinimum, childPrefixDistance) <= limits.term) {
          visitNode(
            { start: childStart, end: childEnd, depth: depth + 1 },
            childPrefixDistance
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
      text: this.terms[index],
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
