// Chooses few stop sites that leave every address a short walk.
import FlatQueue from 'flatqueue';
import type { Coordinate } from '../../area/geometry.js';
import { findPaths, TargetSet } from '../../routing/graph/path-search.js';
import { measurePlanarDistance } from '../../routing/graph/shape.js';
import type {
  ItemSnap,
  Snap,
  TravelNetwork,
} from '../../routing/graph/travel-network.js';
import { MAX_STOP_WALK_M } from '../../routing/stop-walk-limit.js';
import { ACCEPTABLE_WALK_M, SHORT_WALK_M } from './stop-coverage.js';
import type { StopSite } from './stop-sites.js';

export interface SelectionInput {
  /** Become stops whether or not an address needs them. */
  busStopSites: StopSite[];
  otherSites: StopSite[];
  addresses: Coordinate[];
  /** Further locations that need a stop within an acceptable walk. */
  destinations: Coordinate[];
}

type SiteSnap = ItemSnap<StopSite>;

const MIN_STOP_SPACING_M = 40;
// A remote location gets a stop of its own only if that saves this much.
const MIN_SAVED_WALK_M = 100;

/** The chosen sites, which have distinct names and keep their distance. */
class Selection {
  readonly sites = new Set<SiteSnap>();
  private readonly nameKeys = new Set<string>();

  canAdd(site: SiteSnap): boolean {
    return (
      !this.nameKeys.has(getNameKey(site)) &&
      [...this.sites].every(
        ({ location }) =>
          measurePlanarDistance(location, site.location) >= MIN_STOP_SPACING_M
      )
    );
  }

  add(site: SiteSnap): void {
    this.sites.add(site);
    this.nameKeys.add(getNameKey(site));
  }
}

/** "A / B" and "B / A" are the same name to a rider. */
function getNameKey({ item }: SiteSnap): string {
  return item.name.toLowerCase().split(' / ').sort().join();
}

/** Greedy set cover: adds the site that gives the most addresses a short walk, and repeats. */
function coverAddresses(
  selection: Selection,
  sites: SiteSnap[],
  addresses: Snap[]
): void {
  const targets = new TargetSet(addresses);
  const uncoveredAddresses = new Set(addresses);
  const findCatchment = (site: SiteSnap) =>
    findPaths(site, targets, SHORT_WALK_M).map(path => path.target);
  const markCovered = (catchment: Snap[]) =>
    catchment.forEach(address => uncoveredAddresses.delete(address));

  for (const site of selection.sites) markCovered(findCatchment(site));

  // Scores only fall, so a site whose fresh score still leads the queue is the
  // best one. The queue pops its lowest priority first.
  const queue = new FlatQueue<{ site: SiteSnap; catchment: Snap[] }>();
  for (const site of sites)
    queue.push({ site, catchment: findCatchment(site) }, -Infinity);
  for (let entry = queue.pop(); entry; entry = queue.pop()) {
    const { site } = entry;
    const catchment = entry.catchment.filter(address =>
      uncoveredAddresses.has(address)
    );
    if (catchment.length === 0) continue;
    const priority = -catchment.length * site.item.recognizability;
    if (priority > (queue.peekValue() ?? 0)) {
      queue.push({ site, catchment }, priority);
    } else if (selection.canAdd(site)) {
      selection.add(site);
      markCovered(catchment);
    }
  }
}

/** Adds the nearest site for each location that still has a long walk. */
function serveRemoteLocations(
  selection: Selection,
  sites: SiteSnap[],
  locations: Snap[]
): void {
  const siteTargets = new TargetSet(sites);
  let stopTargets = new TargetSet([...selection.sites]);
  for (const location of locations) {
    if (findPaths(location, stopTargets, ACCEPTABLE_WALK_M).length > 0)
      continue;
    const currentWalkM =
      findPaths(location, stopTargets, MAX_STOP_WALK_M).at(0)?.lengthM ??
      Infinity;
    const maxWalkM = Math.min(
      MAX_STOP_WALK_M,
      Math.max(ACCEPTABLE_WALK_M, currentWalkM - MIN_SAVED_WALK_M)
    );
    const path = findPaths(location, siteTargets, maxWalkM).find(({ target }) =>
      selection.canAdd(target)
    );
    if (path) {
      selection.add(path.target);
      stopTargets = new TargetSet([...selection.sites]);
    }
  }
}

export function selectStopSites(
  network: TravelNetwork,
  input: SelectionInput
): StopSite[] {
  const selection = new Selection();
  for (const site of network.snapItems(input.busStopSites)) {
    if (selection.canAdd(site)) selection.add(site);
  }
  const sites = network.snapItems(input.otherSites);
  const addresses = network.snapItems(input.addresses);
  coverAddresses(selection, sites, addresses);
  serveRemoteLocations(selection, sites, [
    ...addresses,
    ...network.snapItems(input.destinations),
  ]);
  return [...selection.sites].map(site => site.item);
}
