// A spatial index that finds the item nearest to a coordinate.
import Flatbush from 'flatbush';
import { LocalProjection, type Coordinate } from '../area/geometry.js';

export class NearestIndex<Item extends Coordinate> {
  private readonly projection: LocalProjection;
  /** Null without items, which Flatbush does not support. */
  private readonly tree: Flatbush | null = null;

  constructor(private readonly items: readonly Item[]) {
    this.projection = new LocalProjection(items.at(0) ?? { lat: 0, lng: 0 });
    if (items.length === 0) return;
    this.tree = new Flatbush(items.length);
    for (const item of items) {
      const { x, y } = this.projection.toPoint(item);
      this.tree.add(x, y);
    }
    this.tree.finish();
  }

  findNearest(coordinate: Coordinate, maxDistanceM = Infinity): Item | null {
    const { x, y } = this.projection.toPoint(coordinate);
    const index = this.tree?.neighbors(x, y, 1, maxDistanceM).at(0);
    return index === undefined ? null : (this.items[index] ?? null);
  }
}
