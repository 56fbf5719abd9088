// The town's streets, with a spatial index of their vertices.
import type { OsmTags } from '../../src/area-import/osm/elements.js';
import {
  findCrossing,
  findNearest,
  getVertexPose,
  measureDistance,
  type Point,
  type Pose,
  type Segment,
} from './plane.js';

/** The usual distance between two vertices of a street. */
export const STEP_M = 10;
const BUCKET_SIZE_M = 50;

/** Widths between the building lines, by `highway` value. */
const CORRIDOR_WIDTHS_M: Record<string, number> = {
  trunk: 50,
  trunk_link: 24,
  primary: 17,
  secondary: 16,
  tertiary: 13,
  footway: 4,
  steps: 4,
};

export interface Street {
  points: Point[];
  tags: OsmTags & { highway: string };
}

export interface Vertex extends Pose {
  street: Street;
  index: number;
}

export function getCorridorWidth({ tags }: Street): number {
  return CORRIDOR_WIDTHS_M[tags.highway] ?? 9;
}

/** Whether houses and side streets may adjoin `street`. */
export function hasFrontage({ tags }: Street): boolean {
  return !/^(trunk|footway|steps|track|service)/.test(tags.highway);
}

function toBucket(value: number): number {
  return Math.floor(value / BUCKET_SIZE_M);
}

export class StreetNetwork {
  readonly streets: Street[] = [];
  readonly vertices: Vertex[] = [];
  private readonly buckets = new Map<string, Vertex[]>();

  addStreet(street: Street): void {
    this.streets.push(street);
    street.points.forEach((point, index) => {
      const vertex = { ...getVertexPose(street.points, index), street, index };
      const key = point.map(toBucket).join();
      this.buckets.set(key, [...(this.buckets.get(key) ?? []), vertex]);
      this.vertices.push(vertex);
    });
  }

  findVertices(center: Point, radius: number): Vertex[] {
    const [x, y] = center;
    const [west, east] = [toBucket(x - radius), toBucket(x + radius)];
    const [south, north] = [toBucket(y - radius), toBucket(y + radius)];
    const vertices: Vertex[] = [];
    for (let column = west; column <= east; column++) {
      for (let row = south; row <= north; row++) {
        vertices.push(...(this.buckets.get(`${column},${row}`) ?? []));
      }
    }
    return vertices.filter(
      ({ point }) => measureDistance(point, center) <= radius
    );
  }

  findNearestVertex(center: Point, radius: number): Vertex | undefined {
    return findNearest(this.findVertices(center, radius), center);
  }

  /** Returns the nearest vertex of a street that has addresses. */
  findFrontage(center: Point): Vertex {
    const vertex = findNearest(
      this.findVertices(center, 200).filter(({ street }) =>
        hasFrontage(street)
      ),
      center
    );
    if (!vertex) throw new Error(`No street within 200 m of ${center.join()}`);
    return vertex;
  }

  /** Returns the streets with a shared point wherever two of them cross. */
  joinCrossings(): Street[] {
    const crossingsByVertex = new Map<Vertex, Point[]>(
      this.vertices.map(vertex => [vertex, []])
    );
    const visitedVertices = new Set<Vertex>();
    for (const vertex of this.vertices) {
      for (const other of this.findVertices(vertex.point, 4 * STEP_M)) {
        const crossing =
          visitedVertices.has(other) &&
          findCrossing(getSegment(vertex), getSegment(other));
        if (!crossing) continue;
        crossingsByVertex.get(vertex)?.push(crossing);
        crossingsByVertex.get(other)?.push(crossing);
      }
      visitedVertices.add(vertex);
    }

    const pointsByStreet = new Map<Street, Point[]>(
      this.streets.map(street => [street, []])
    );
    for (const [{ street, point }, crossings] of crossingsByVertex) {
      crossings.sort(
        (a, b) => measureDistance(point, a) - measureDistance(point, b)
      );
      pointsByStreet.get(street)?.push(point, ...crossings);
    }
    return [...pointsByStreet].map(([{ tags }, points]) => ({ tags, points }));
  }
}

/** Returns the segment that starts at a vertex; empty at the street's end. */
function getSegment({ street, index, point }: Vertex): Segment {
  return [point, street.points[index + 1] ?? point];
}
