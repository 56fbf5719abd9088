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

/** A site and the addresses within a short walk of it. */
interface Catchment {
  site: SiteSnap;
  addresses: Snap[];
}

const MIN_STOP_SPACING_M = 40;
// A remote location gets a stop of its own only if that saves this much.
const MIN_SAVED_WALK_M = 100;

/** "A / B" and "B / A" are the same name to a rider. */
function getNameKey({ item }: SiteSnap): string {
  return item.name.toLowerCase().split(' / ').sort().join();
}

/** The chosen sites, which have distinct names and keep their distance. */
class Selection {
  private readonly sitesByNameKey = new Map<string, SiteSnap>();

  listSites(): SiteSnap[] {
    return [...this.sitesByNameKey.values()];
  }

  /** Adds `site` unless it conflicts with a chosen one, and tells whether it did. */
  tryAddSite(site: SiteSnap): boolean {
    const hasConflict =
      this.sitesByNameKey.has(getNameKey(site)) ||
      this.listSites().some(
        ({ location }) =>
          measurePlanarDistance(location, site.location) < MIN_STOP_SPACING_M
      );
    if (!hasConflict) this.sitesByNameKey.set(getNameKey(site), site);
    return !hasConflict;
  }

  removeSite(site: SiteSnap): void {
    this.sitesByNameKey.delete(getNameKey(site));
  }
}

/** Counts for each address the catchments that contain it. */
class CatchmentCounter {
  private readonly countsByAddress = new Map<Snap, number>();

  constructor(catchments: Catchment[]) {
    for (const catchment of catchments) this.countCatchment(catchment, 1);
  }

  getCount(address: Snap): number {
    return this.countsByAddress.get(address) ?? 0;
  }

  countCatchment({ addresses }: Catchment, change: 1 | -1): void {
    for (const address of addresses) {
      this.countsByAddress.set(address, this.getCount(address) + change);
    }
  }
}

/** Greedy set cover: adds the site that gives the most addresses a short walk, and repeats. */
function coverAddresses(
  selection: Selection,
  sites: SiteSnap[],
  addresses: Snap[]
): void {
  const targets = new TargetSet(addresses);
  const findCatchment = (site: SiteSnap): Catchment => ({
    site,
    addresses: findPaths(site, targets, SHORT_WALK_M).map(path => path.target),
  });
  const catchments = sites.map(findCatchment);
  const siteCounter = new CatchmentCounter(catchments);
  const stopCounter = new CatchmentCounter(
    selection.listSites().map(findCatchment)
  );
  // An address that few sites reach weighs more. Coverage then grows inwards
  // from the ends of streets, and leaves fewer gaps that need a stop each.
  const computeScore = ({ site, addresses }: Catchment) =>
    site.item.recognizability *
    addresses
      .filter(address => stopCounter.getCount(address) === 0)
      .reduce((sum, address) => sum + 1 + 1 / siteCounter.getCount(address), 0);

  // Scores only fall, so a site whose fresh score still leads the queue is the
  // best one. The queue pops its lowest priority first.
  const queue = new FlatQueue<Catchment>();
  for (const catchment of catchments)
    queue.push(catchment, -computeScore(catchment));
  const addedCatchments: Catchment[] = [];
  for (let catchment = queue.pop(); catchment; catchment = queue.pop()) {
    const score = computeScore(catchment);
    if (score === 0) continue;
    if (-score > (queue.peekValue() ?? 0)) {
      queue.push(catchment, -score);
    } else if (selection.tryAddSite(catchment.site)) {
      stopCounter.countCatchment(catchment, 1);
      addedCatchments.push(catchment);
    }
  }

  // Later choices can make an earlier one redundant.
  for (const catchment of addedCatchments.reverse()) {
    if (
      catchment.addresses.every(address => stopCounter.getCount(address) > 1)
    ) {
      selection.removeSite(catchment.site);
      stopCounter.countCatchment(catchment, -1);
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
  let stopTargets = new TargetSet(selection.listSites());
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
    for (const { target } of findPaths(location, siteTargets, maxWalkM)) {
      if (selection.tryAddSite(target)) {
        stopTargets = new TargetSet(selection.listSites());
        break;
      }
    }
  }
}

export function selectStopSites(
  network: TravelNetwork,
  input: SelectionInput
): StopSite[] {
  const selection = new Selection();
  for (const site of network.snapItems(input.busStopSites)) {
    selection.tryAddSite(site);
  }
  const sites = network.snapItems(input.otherSites);
  const addresses = network.snapItems(input.addresses);
  coverAddresses(selection, sites, addresses);
  serveRemoteLocations(selection, sites, [
    ...addresses,
    ...network.snapItems(input.destinations),
  ]);
  return selection.listSites().map(site => site.item);
}
