// Reads from OpenStreetMap tags who may use a way or pass a barrier, with the
// defaults that apply in Germany.
import type { OsmTags } from '../osm/elements.js';

interface RoadClass {
  /** A typical speed in town traffic. */
  speedKmh: number;
  /** What a metre without a pavement costs a pedestrian. */
  footPenalty: number;
}

const ROAD_CLASSES = new Map<string, RoadClass>([
  ['motorway', { speedKmh: 90, footPenalty: 2 }],
  ['trunk', { speedKmh: 70, footPenalty: 2 }],
  ['primary', { speedKmh: 45, footPenalty: 1.5 }],
  ['secondary', { speedKmh: 40, footPenalty: 1.4 }],
  ['tertiary', { speedKmh: 35, footPenalty: 1.2 }],
  ['unclassified', { speedKmh: 30, footPenalty: 1.08 }],
  ['road', { speedKmh: 25, footPenalty: 1.08 }],
  ['residential', { speedKmh: 25, footPenalty: 1.04 }],
  ['service', { speedKmh: 12, footPenalty: 1.08 }],
  ['living_street', { speedKmh: 8, footPenalty: 1 }],
]);
const PAVEMENT_PENALTY = 1.04;
// A main road in a built-up area usually has a pavement, tagged or not.
const PRESUMED_PAVEMENT_PENALTY = 1.12;
const BUILT_UP_SPEED_LIMIT_KMH = 50;
const SIDEPATH_ROAD_PENALTY = 2;
const MINOR_PATH_PENALTY = 1.1;

const FOOTWAYS = new Set([
  'footway',
  'pedestrian',
  'path',
  'platform',
  'corridor',
]);
const MINOR_PATHS = new Set(['steps', 'track', 'cycleway']);
const OPEN_ACCESS = new Set([
  'yes',
  'designated',
  'official',
  'permissive',
  'destination',
  'use_sidepath',
]);
// Pedestrians may use these ways; the restriction is aimed at vehicles.
const OPEN_FOOT_ACCESS = new Set([
  ...OPEN_ACCESS,
  'agricultural',
  'forestry',
  'delivery',
  'customers',
]);
const PAVEMENT_VALUES = new Set(['both', 'left', 'right', 'yes']);
const PRIVATE_SERVICES = new Set([
  'driveway',
  'parking_aisle',
  'drive-through',
  'emergency_access',
]);
const CLIMBING_SAC_SCALE = /alpine|demanding/;

const CAR_BARRIERS = new Set([
  'bollard',
  'block',
  'cycle_barrier',
  'chain',
  'jersey_barrier',
  'planter',
  'sump_buster',
]);
const STEP_BARRIERS = new Set([
  'stile',
  'turnstile',
  'full-height_turnstile',
  'kissing_gate',
  'step',
]);

/** Returns the highway value, with a slip road counted as its road. */
function getHighwayClass(tags: OsmTags): string {
  return tags.highway?.replace(/_link$/, '') ?? '';
}

/** The most specific of `values` decides; `agricultural;forestry` is a list. */
function resolveAccess(
  values: (string | undefined)[],
  openValues: Set<string>
): boolean | undefined {
  const value = values.find(value => value && value !== 'unknown');
  return value?.split(';').some(part => openValues.has(part.trim()));
}

function readFootAccess(tags: OsmTags): boolean | undefined {
  return resolveAccess([tags.foot, tags.access], OPEN_FOOT_ACCESS);
}

function readCarAccess(tags: OsmTags): boolean | undefined {
  const { motorcar, motor_vehicle, vehicle, access } = tags;
  return resolveAccess([motorcar, motor_vehicle, vehicle, access], OPEN_ACCESS);
}

export function isRoad(tags: OsmTags): boolean {
  return ROAD_CLASSES.has(getHighwayClass(tags));
}

export function isMotorRoad(tags: OsmTags): boolean {
  return getHighwayClass(tags) === 'motorway' || tags.motorroad === 'yes';
}

export function isBridge(tags: OsmTags): boolean {
  return tags.bridge !== undefined && tags.bridge !== 'no';
}

export function isTunnel(tags: OsmTags): boolean {
  return tags.tunnel !== undefined && tags.tunnel !== 'no';
}

function isRoundabout(tags: OsmTags): boolean {
  return tags.junction === 'roundabout' || tags.junction === 'circular';
}

export function allowsFoot(tags: OsmTags): boolean {
  const highway = getHighwayClass(tags);
  const isWalkableClass =
    isRoad(tags) || FOOTWAYS.has(highway) || MINOR_PATHS.has(highway);
  const needsFootTag =
    isMotorRoad(tags) || highway === 'bridleway' || highway === 'busway';
  if (needsFootTag) return OPEN_ACCESS.has(tags.foot ?? '');
  return (
    isWalkableClass &&
    !CLIMBING_SAC_SCALE.test(tags.sac_scale ?? '') &&
    (readFootAccess(tags) ?? true)
  );
}

export function getFootPenalty(tags: OsmTags): number {
  const roadClass = ROAD_CLASSES.get(getHighwayClass(tags));
  if (!roadClass)
    return FOOTWAYS.has(tags.highway ?? '') ? 1 : MINOR_PATH_PENALTY;
  if (tags.foot === 'use_sidepath') return SIDEPATH_ROAD_PENALTY;
  const pavementTags = [
    'sidewalk',
    'sidewalk:both',
    'sidewalk:left',
    'sidewalk:right',
  ].flatMap(key => tags[key] ?? []);
  if (pavementTags.some(value => PAVEMENT_VALUES.has(value))) {
    return Math.min(roadClass.footPenalty, PAVEMENT_PENALTY);
  }
  const isBuiltUp = Number(tags.maxspeed) <= BUILT_UP_SPEED_LIMIT_KMH;
  return pavementTags.length === 0 && isBuiltUp
    ? Math.min(roadClass.footPenalty, PRESUMED_PAVEMENT_PENALTY)
    : roadClass.footPenalty;
}

export function isStepFree(tags: OsmTags): boolean {
  return tags.highway !== 'steps' && tags.wheelchair !== 'no';
}

export function allowsCar(tags: OsmTags): boolean {
  return isRoad(tags) && tags.area !== 'yes' && (readCarAccess(tags) ?? true);
}

export function getSpeedKmh(tags: OsmTags): number {
  const typicalSpeedKmh =
    ROAD_CLASSES.get(getHighwayClass(tags))?.speedKmh ?? 0;
  return Math.min(typicalSpeedKmh, Number(tags.maxspeed) || Infinity);
}

/** Returns the direction in which cars may follow the way's nodes. */
export function getCarDirection(
  tags: OsmTags
): 'both' | 'forward' | 'backward' {
  if (tags.oneway === '-1' || tags.oneway === 'reverse') return 'backward';
  const isOneWayByDefault = isRoundabout(tags) || tags.highway === 'motorway';
  const isOneWay = tags.oneway
    ? ['yes', 'true', '1'].includes(tags.oneway)
    : isOneWayByDefault;
  return isOneWay ? 'forward' : 'both';
}

/** Roads on or next to which a stopping vehicle is a hazard. */
export function isNoStoppingRoad(tags: OsmTags): boolean {
  return (
    isRoad(tags) &&
    (isMotorRoad(tags) ||
      getHighwayClass(tags) === 'trunk' ||
      isRoundabout(tags) ||
      isBridge(tags) ||
      isTunnel(tags))
  );
}

export function allowsStopping(tags: OsmTags): boolean {
  return (
    allowsCar(tags) &&
    tags.access !== 'private' &&
    !isNoStoppingRoad(tags) &&
    !tags.highway?.endsWith('_link') &&
    !PRIVATE_SERVICES.has(tags.service ?? '')
  );
}

export interface Passability {
  allowsFoot: boolean;
  isStepFree: boolean;
  allowsCar: boolean;
}

/** Tells who can pass a node with `tags`. */
export function getNodePassability(tags: OsmTags = {}): Passability {
  if (!tags.barrier) {
    return { allowsFoot: true, isStepFree: true, allowsCar: true };
  }
  const isLocked = tags.locked === 'yes';
  const hasStep = STEP_BARRIERS.has(tags.barrier);
  const blocksCars = hasStep || CAR_BARRIERS.has(tags.barrier);
  // Pedestrians walk around a bollard or a boom, whatever its access tag says.
  const isVehicleBarrier =
    CAR_BARRIERS.has(tags.barrier) || tags.barrier === 'lift_gate';
  return {
    allowsFoot: isVehicleBarrier
      ? tags.foot !== 'no'
      : !isLocked && (readFootAccess(tags) ?? true),
    isStepFree: !hasStep && tags.wheelchair !== 'no',
    allowsCar: !isLocked && (readCarAccess(tags) ?? !blocksCars),
  };
}
