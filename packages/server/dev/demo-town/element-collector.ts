// Turns the generator's plane geometry into OpenStreetMap elements.
import type {
  OsmElement,
  OsmTags,
} from '../../src/area-import/osm/elements.js';
import {
  LocalProjection,
  roundCoordinate,
  type Coordinate,
} from '../../src/area/geometry.js';
import { closeRing, type Point } from './plane.js';

const projection = new LocalProjection({ lat: 48.5, lng: 11.5 });

export function toCoordinate([x, y]: Point): Coordinate {
  return roundCoordinate(projection.toCoordinate({ x, y }));
}

export class ElementCollector {
  readonly elements: OsmElement[] = [];
  private readonly nodeIdsByPoint = new Map<Point, number>();

  addNode(point: Point, tags?: OsmTags): number {
    const id = this.elements.length + 1;
    this.elements.push({ type: 'node', id, ...toCoordinate(point), tags });
    return id;
  }

  /** Ways that contain the same `Point` object share a node. */
  addWay(line: Point[], tags: OsmTags): void {
    const nodeIds = line.map(point => {
      const nodeId = this.nodeIdsByPoint.get(point) ?? this.addNode(point);
      this.nodeIdsByPoint.set(point, nodeId);
      return nodeId;
    });
    const id = this.elements.length + 1;
    this.elements.push({ type: 'way', id, nodeIds, tags });
  }

  addArea(ring: Point[], tags: OsmTags): void {
    this.addWay(closeRing(ring), tags);
  }
}
