// Gives overlays the Leaflet map that they are rendered in.

import type * as Leaflet from 'leaflet';
import { createContext, useContext } from 'react';

export const LeafletContext = createContext<Leaflet.Map | null>(null);

export function useLeafletMap(): Leaflet.Map {
  const map = useContext(LeafletContext);
  if (!map) {
    throw new Error('A map overlay must be a child of the map view.');
  }
  return map;
}
