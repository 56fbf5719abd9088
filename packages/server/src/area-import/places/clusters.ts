// Finds the map elements that describe the same place: equal key, short distance.
import { measureDistanceM, type Coordinate } from '../../area/geometry.js';
import { findCentroid } from '../../places/find-centroid.js';
import { groupBy, type NonEmptyArray } from '../../common/group-by.js';

function splitByDistance<Item extends Coordinate>(
  items: Item[],
  maxGapM: number
): NonEmptyArray<Item>[] {
  const unassignedItems = new Set(items);
  const clusters: NonEmptyArray<Item>[] = [];
  for (const seed of unassignedItems) {
    unassignedItems.delete(seed);
    const cluster: NonEmptyArray<Item> = [seed];
    // The loop also visits the members that it appends.
    for (const member of cluster) {
      for (const item of unassignedItems) {
        if (measureDistanceM(member, item) > maxGapM) continue;
        unassignedItems.delete(item);
        cluster.push(item);
      }
    }
    clusters.push(cluster);
  }
  return clusters;
}

/**
 * Groups `items` that have the same key and are linked by gaps of at most
 * `maxGapM`. A cluster starts with the earliest of its items.
 */
export function findClusters<Item extends Coordinate>(
  items: Item[],
  getKey: (item: Item) => string,
  maxGapM: number
): NonEmptyArray<Item>[] {
  return [...groupBy(items, getKey).values()].flatMap(group =>
    splitByDistance(group, maxGapM)
  );
}

/** Returns the member of `cluster` that is nearest to its centroid. */
export function findCentralItem<Item extends Coordinate>(
  cluster: NonEmptyArray<Item>
): Item {
  const centroid = findCentroid(cluster);
  return cluster.reduce((nearest, item) =>
    measureDistanceM(item, centroid) < measureDistanceM(nearest, centroid)
      ? item
      : nearest
  );
}
