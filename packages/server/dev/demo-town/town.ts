// The state that the generator's steps share.
import type { ElementCollector } from './element-collector.js';
import type { OccupancyGrid } from './occupancy-grid.js';
import type { StreetNetwork } from './street-network.js';

export interface Town {
  network: StreetNetwork;
  grid: OccupancyGrid;
  collector: ElementCollector;
}
