// Turns a path into the few instructions that a person would give.
import { roundCoordinate } from '../area/geometry.js';
import type { Path } from './graph/path.js';
import {
  getPointAt,
  getShapeLength,
  measureHeading,
  measureTurn,
  type Shape,
} from './graph/shape.js';
import type { StreetGraph } from './graph/street-graph.js';
import type { WalkingStep } from './routing.dto.js';

type Maneuver = WalkingStep['maneuver'];

/** A part of the route without a decision. Offsets refer to the route's shape. */
interface Section {
  streetName: string | null;
  isStairs: boolean;
  startM: number;
  endM: number;
}

interface Instruction {
  maneuver: Maneuver;
  streetName: string | null;
  startM: number;
}

// Shorter sections, such as a crossing or a jog, get no instruction.
const MIN_SECTION_LENGTH_M = 15;
// A heading is taken over this distance, so that a kink does not count as a turn.
const HEADING_DISTANCE_M = 20;
const SLIGHT_TURN_DEGREES = 25;
const TURN_DEGREES = 55;
const SHARP_TURN_DEGREES = 130;
const U_TURN_DEGREES = 165;

function classifyTurn(turnDegrees: number): Maneuver {
  const side = turnDegrees < 0 ? 'left' : 'right';
  const angle = Math.abs(turnDegrees);
  if (angle < SLIGHT_TURN_DEGREES) return 'straight';
  if (angle < TURN_DEGREES) return `slight_${side}`;
  if (angle < SHARP_TURN_DEGREES) return side;
  return angle < U_TURN_DEGREES ? `sharp_${side}` : 'u_turn';
}

function measureTurnBetween(shape: Shape, from: Section, to: Section): number {
  const approachStartM = Math.max(from.startM, from.endM - HEADING_DISTANCE_M);
  const departureEndM = Math.min(to.endM, to.startM + HEADING_DISTANCE_M);
  return measureTurn(
    measureHeading(shape, approachStartM, from.endM),
    measureHeading(shape, to.startM, departureEndM)
  );
}

/** Joins the legs of `path` while they follow one street without a turn at a junction. */
function listSections(graph: StreetGraph, path: Path, shape: Shape): Section[] {
  const sections: Section[] = [];
  let offsetM = path.source.distanceM;
  for (const leg of path.legs) {
    if (leg.startM === leg.endM) continue;
    const { name, isStairs, startVertex, endVertex } = leg.edge.record;
    const startM = offsetM;
    offsetM += Math.abs(leg.endM - leg.startM);
    const section = { streetName: name, isStairs, startM, endM: offsetM };
    const entryVertex = leg.startM < leg.endM ? startVertex : endVertex;
    const isJunction = graph.topology.listArcs(entryVertex).length > 2;
    const previous = sections.at(-1);
    if (
      previous?.streetName === name &&
      previous.isStairs === isStairs &&
      (!isJunction ||
        Math.abs(measureTurnBetween(shape, previous, section)) <
          SLIGHT_TURN_DEGREES)
    ) {
      previous.endM = section.endM;
    } else {
      sections.push(section);
    }
  }
  return sections;
}

/** Returns null if `section` only continues the current instruction. */
function chooseManeuver(
  shape: Shape,
  previous: Section | undefined,
  section: Section,
  currentStreetName: string | null
): Maneuver | null {
  if (section.isStairs) return previous?.isStairs ? null : 'stairs';
  if (!previous) return null;
  const turnDegrees = measureTurnBetween(shape, previous, section);
  const maneuver = classifyTurn(turnDegrees);
  if (previous.isStairs) return maneuver;
  if (section.streetName === null) {
    return maneuver === 'straight' ? null : maneuver;
  }
  const isSameStreet = section.streetName === currentStreetName;
  return isSameStreet && Math.abs(turnDegrees) < TURN_DEGREES ? null : maneuver;
}

function listInstructions(shape: Shape, allSections: Section[]): Instruction[] {
  const sections = allSections.filter(
    ({ isStairs, startM, endM }) =>
      isStairs || endM - startM >= MIN_SECTION_LENGTH_M
  );
  const streetName = (sections.at(0) ?? allSections.at(0))?.streetName ?? null;
  let current: Instruction = { maneuver: 'depart', streetName, startM: 0 };
  const instructions = [current];
  let previous: Section | undefined;
  for (const section of sections) {
    const maneuver = chooseManeuver(
      shape,
      previous,
      section,
      current.streetName
    );
    if (maneuver) {
      const { streetName, startM } = section;
      current = { maneuver, streetName, startM };
      instructions.push(current);
    }
    previous = section;
  }
  const lengthM = getShapeLength(shape);
  return [
    ...instructions,
    { maneuver: 'arrive', streetName: null, startM: lengthM },
  ];
}

/** `shape` is the door-to-door shape of `path`. The distances add up to its rounded length. */
export function buildWalkingSteps(
  graph: StreetGraph,
  path: Path,
  shape: Shape
): WalkingStep[] {
  const instructions = listInstructions(
    shape,
    listSections(graph, path, shape)
  );
  return instructions.map(({ maneuver, streetName, startM }, index) => {
    const endM = instructions.at(index + 1)?.startM ?? startM;
    const { lat, lng } = roundCoordinate(
      graph.projection.toCoordinate(getPointAt(shape, startM))
    );
    const distanceM = Math.round(endM) - Math.round(startM);
    return { maneuver, streetName, distanceM, lat, lng };
  });
}
