// A raster of the land in use, so that streets and buildings avoid each other.
import { getElement } from '../../src/common/get-element.js';
import { bufferLine, closeRing, listSegments, type Point } from './plane.js';

const CELL_SIZE_M = 1.5;
const COLUMN_COUNT = 10_000;

/** Bit flags. Reserved land (water, parks, rails) takes no street or house. */
export const RESERVED = 1;
export const PAVED = 2;
export const BUILT = 4;
export const OCCUPIED = RESERVED | PAVED | BUILT;

function toCell([x, y]: Point): Point {
  return [
    x / CELL_SIZE_M + COLUMN_COUNT / 2,
    y / CELL_SIZE_M + COLUMN_COUNT / 2,
  ];
}

/** Scan-converts `ring` to the indexes of the cells that it covers. */
function* listCellIndexes(ring: Point[]): Generator<number> {
  const corners = ring.map(toCell);
  const edges = listSegments(closeRing(corners));
  const rows = corners.map(([, row]) => row);
  const lastRow = Math.max(...rows);
  for (let row = Math.ceil(Math.min(...rows)); row <= lastRow; row++) {
    const crossings = edges
      .filter(([[, startY], [, endY]]) => startY > row !== endY > row)
      .map(
        ([[startX, startY], [endX, endY]]) =>
          startX + ((row - startY) / (endY - startY)) * (endX - startX)
      )
      .sort((left, right) => left - right);
    for (let index = 0; index < crossings.length; index += 2) {
      const start = getElement(crossings, index);
      const end = getElement(crossings, index + 1);
      for (let column = Math.ceil(start); column <= end; column++) {
        yield row * COLUMN_COUNT + column;
      }
    }
  }
}

export class OccupancyGrid {
  private readonly cells = new Uint8Array(COLUMN_COUNT ** 2);

  markRing(ring: Point[], flag: number): void {
    for (const index of listCellIndexes(ring)) {
      this.cells[index] = this.getFlags(index) | flag;
    }
  }

  markLine(line: Point[], width: number, flag: number): void {
    this.markRing(bufferLine(line, width), flag);
  }

  isRingMarked(ring: Point[], flags: number): boolean {
    for (const index of listCellIndexes(ring)) {
      if (this.getFlags(index) & flags) return true;
    }
    return false;
  }

  isPointMarked(point: Point, flags: number): boolean {
    const [column, row] = toCell(point);
    const index = Math.round(row) * COLUMN_COUNT + Math.round(column);
    return (this.getFlags(index) & flags) !== 0;
  }

  private getFlags(index: number): number {
    return this.cells[index] ?? 0;
  }
}
