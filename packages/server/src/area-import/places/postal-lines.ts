// Finds the postcode and town of a coordinate, which many addresses are not tagged with.
import type { Coordinate } from '../../area/geometry.js';
import { groupBy } from '../../common/group-by.js';
import { NearestIndex } from '../../places/nearest-index.js';
import { readTag, type Feature } from './features.js';

/** Indexes the features that have the tag `key`, except those with a rare and probably mistyped value. */
function indexSources(features: Feature[], key: string): NearestIndex<Feature> {
  const sources = features.filter(({ tags }) => readTag(tags, key));
  const minUseCount = Math.min(5, sources.length / 100);
  const groups = [
    ...groupBy(sources, ({ tags }) => readTag(tags, key)).values(),
  ];
  return new NearestIndex(
    groups.filter(group => group.length >= minUseCount).flat()
  );
}

export class PostalLines {
  private readonly postcodeSources: NearestIndex<Feature>;
  private readonly townSources: NearestIndex<Feature>;

  constructor(
    features: Feature[],
    private readonly areaName: string
  ) {
    this.postcodeSources = indexSources(features, 'addr:postcode');
    this.townSources = indexSources(features, 'addr:city');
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
