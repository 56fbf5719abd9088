// Finds the postcode and town of a coordinate, which many addresses are not tagged with.
import type { Coordinate } from '../../area/geometry.js';
import { NearestIndex } from '../../places/nearest-index.js';
import { readTag, type Feature } from './features.js';

export class PostalLines {
  private readonly postcodeSources: NearestIndex<Feature>;
  private readonly townSources: NearestIndex<Feature>;

  constructor(
    features: Feature[],
    private readonly areaName: string
  ) {
    this.postcodeSources = new NearestIndex(
      features.filter(({ tags }) => tags['addr:postcode'])
    );
    this.townSources = new NearestIndex(
      features.filter(({ tags }) => tags['addr:city'])
    );
  }

  /** Returns "94469 Deggendorf", from the nearest features that have these tags. */
  findLine(coordinate: Coordinate): string {
    const postcodeTags = this.postcodeSources.findNearest(coordinate)?.tags;
    const townTags = this.townSources.findNearest(coordinate)?.tags;
    const postcode = readTag(postcodeTags ?? {}, 'addr:postcode');
    const town = townTags ? readTag(townTags, 'addr:city') : this.areaName;
    return `${postcode} ${town}`.trim();
  }
}
