// Reads the elements of an .osm.pbf extract.
import { readFile } from 'node:fs/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { getErrorMessage, InputError } from '../input/input-error.js';
import type { OsmElement, OsmRelationMember, OsmTags } from './elements.js';

/** What osm-pbf-parser-node emits. The file header has no `type`. */
type ParsedItem =
  | { type: 'node'; id: number; lat: number; lon: number; tags?: OsmTags }
  | { type: 'way'; id: number; refs: number[]; tags?: OsmTags }
  | {
      type: 'relation';
      id: number;
      members: { type: OsmRelationMember['type']; ref: number; role: string }[];
      tags?: OsmTags;
    }
  | { type: undefined };

function toElement(item: ParsedItem): OsmElement | null {
  if (!item.type) return null;
  const { id, tags } = item;
  switch (item.type) {
    case 'node':
      return { type: 'node', id, tags, lat: item.lat, lng: item.lon };
    case 'way':
      return { type: 'way', id, tags, nodeIds: item.refs };
    case 'relation': {
      const members = item.members.map(({ type, ref, role }) => ({
        type,
        id: ref,
        role,
      }));
      return { type: 'relation', id, tags, members };
    }
  }
}

export async function readExtract(filePath: string): Promise<OsmElement[]> {
  const bytes = await readFile(filePath);
  const elements: OsmElement[] = [];
  try {
    // The parser throws on corrupt data instead of emitting an error. Writing
    // the file in one call keeps that exception inside this block.
    const parser = new OSMTransform();
    parser.end(bytes);
    for await (const batch of parser as AsyncIterable<ParsedItem[]>) {
      for (const item of batch) {
        const element = toElement(item);
        if (element) elements.push(element);
      }
    }
    if (elements.length === 0) throw new Error('it contains no elements');
  } catch (error) {
    throw new InputError(
      filePath,
      `the file is truncated or not in the OpenStreetMap PBF format (${getErrorMessage(error)}). Download or extract it again.`,
      { cause: error }
    );
  }
  return elements;
}
