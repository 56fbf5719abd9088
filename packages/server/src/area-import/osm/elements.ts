// OpenStreetMap elements, the input of the import. The .osm.pbf reader and the
// demo town generator both produce them.
import type { Coordinate } from '../../area/geometry.js';

export type OsmTags = Readonly<Record<string, string | undefined>>;

export interface OsmNode extends Coordinate {
  type: 'node';
  id: number;
  tags?: OsmTags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  nodeIds: number[];
  tags?: OsmTags;
}

export interface OsmRelationMember {
  type: 'node' | 'way' | 'relation';
  id: number;
  role: string;
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: OsmRelationMember[];
  tags?: OsmTags;
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;
