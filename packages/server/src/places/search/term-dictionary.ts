// A trie of terms that finds those beginning with a text, allowing typing errors.
import { DistanceMatrix } from './distance-matrix.js';

interface Term<Value> {
  text: string;
  values: Value[];
}

export interface TermMatch<Value> extends Term<Value> {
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

export const NO_EDITS: EditLimits = { term: 0, prefix: 0 };

/** The children form a linked list, which takes a fraction of the memory of a Map. */
interface TrieNode<Value> {
  /** A character code; 0 for the root. */
  letter: number;
  firstChild: TrieNode<Value> | null;
  nextSibling: TrieNode<Value> | null;
  term: Term<Value> | null;
}

function createNode<Value>(
  letter: number,
  nextSibling: TrieNode<Value> | null
): TrieNode<Value> {
  return { letter, firstChild: null, nextSibling, term: null };
}

function findOrAddChild<Value>(
  node: TrieNode<Value>,
  letter: number
): TrieNode<Value> {
  for (let child = node.firstChild; child; child = child.nextSibling) {
    if (child.letter === letter) return child;
  }
  node.firstChild = createNode(letter, node.firstChild);
  return node.firstChild;
}

/** Adds every term at or below `node` to `matches`, as a match of its beginning. */
function collectCompletions<Value>(
  node: TrieNode<Value>,
  editCount: number,
  matches: TermMatch<Value>[]
): void {
  if (node.term) {
    const { text, values } = node.term;
    matches.push({ text, values, editCount, isPrefix: true });
  }
  for (let child = node.firstChild; child; child = child.nextSibling) {
    collectCompletions(child, editCount, matches);
  }
}

export class TermDictionary<Value> {
  private readonly root = createNode<Value>(0, null);

  addTerm(text: string, value: Value): void {
    let node = this.root;
    for (let index = 0; index < text.length; index++) {
      node = findOrAddChild(node, text.charCodeAt(index));
    }
    if (node.term) node.term.values.push(value);
    else node.term = { text, values: [value] };
  }

  /** Finds the terms that equal or begin with `text` after the edits that `limits` allow. */
  findMatches(text: string, limits: EditLimits): TermMatch<Value>[] {
    const matches: TermMatch<Value>[] = [];
    const matrix = new DistanceMatrix(text, limits.term);

    // `prefixDistance` is the least allowed distance of `text` to a shorter prefix.
    function visitNode(
      node: TrieNode<Value>,
      depth: number,
      prefixDistance: number
    ): void {
      const distance = matrix.getDistance(depth);
      const editCount = Math.min(distance, prefixDistance);
      if (node.term && editCount <= limits.term) {
        const { text: termText, values } = node.term;
        matches.push({
          text: termText,
          values,
          editCount,
          isPrefix: editCount < distance,
        });
      }
      const childPrefixDistance =
        editCount <= limits.prefix ? editCount : limits.term + 1;
      for (let child = node.firstChild; child; child = child.nextSibling) {
        const rowMinimum = matrix.computeRow(
          depth + 1,
          child.letter,
          node.letter
        );
        if (rowMinimum <= limits.term) {
          visitNode(child, depth + 1, childPrefixDistance);
        } else if (childPrefixDistance <= limits.term) {
          collectCompletions(child, childPrefixDistance, matches);
        }
      }
    }

    visitNode(this.root, 0, limits.term + 1);
    return matches;
  }
}
