// The Damerau-Levenshtein distances between a text and the prefixes on a path through a trie.

export class DistanceMatrix {
  /** Row `depth` compares the path's first `depth` letters with each prefix of the text. */
  private readonly cells: Uint8Array;
  private readonly columnCount: number;

  /** Distances above `maxDistance` are not exact. */
  constructor(
    private readonly text: string,
    private readonly maxDistance: number
  ) {
    this.columnCount = text.length + 1;
    const rowCount = this.columnCount + maxDistance + 1;
    this.cells = new Uint8Array(rowCount * this.columnCount).fill(
      maxDistance + 1
    );
    for (
      let column = 0;
      column <= Math.min(maxDistance, text.length);
      column++
    ) {
      this.cells[column] = column;
    }
  }

  /** Returns the distance between the whole text and the path's first `depth` letters. */
  getDistance(depth: number): number {
    return this.getCell(depth, this.text.length);
  }

  /** Computes row `depth` from the character codes at the path's end, and returns its minimum. */
  computeRow(depth: number, letter: number, previousLetter: number): number {
    const { text, maxDistance } = this;
    // Cells further from the diagonal exceed maxDistance.
    const firstColumn = Math.max(0, depth - maxDistance);
    const lastColumn = Math.min(text.length, depth + maxDistance);
    let minimum = maxDistance + 1;
    for (let column = firstColumn; column <= lastColumn; column++) {
      const distance =
        column === 0
          ? depth
          : this.computeCell(depth, column, letter, previousLetter);
      this.cells[depth * this.columnCount + column] = distance;
      minimum = Math.min(minimum, distance);
    }
    return minimum;
  }

  private computeCell(
    depth: number,
    column: number,
    letter: number,
    previousLetter: number
  ): number {
    const textLetter = this.text.charCodeAt(column - 1);
    const distance = Math.min(
      this.getCell(depth - 1, column) + 1,
      this.getCell(depth, column - 1) + 1,
      this.getCell(depth - 1, column - 1) + (textLetter === letter ? 0 : 1)
    );
    const isTransposed =
      column > 1 &&
      textLetter === previousLetter &&
      letter === this.text.charCodeAt(column - 2);
    return isTransposed
      ? Math.min(distance, this.getCell(depth - 2, column - 2) + 1)
      : distance;
  }

  /** A row beyond the matrix is too much longer than the text to be within maxDistance. */
  private getCell(depth: number, column: number): number {
    return (
      this.cells[depth * this.columnCount + column] ?? this.maxDistance + 1
    );
  }
}
