// A small map that shows the simulated location and moves it on a click.

import * as Leaflet from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Coordinate } from '../../../src/platform/map';
import { createTileLayer, fetchZoomRange } from '../../browser/map/tiles';

interface LocationMapProps {
  location: Coordinate;
  onSelect: (location: Coordinate) => void;
}

export function LocationMap({ location, onSelect }: LocationMapProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [marker] = useState(() =>
    Leaflet.circleMarker(location, { radius: 7, className: 'location-dot' })
  );
  const handleClick = useEffectEvent(({ lat, lng }: Coordinate) =>
    onSelect({ lat, lng })
  );

  useEffect(() => {
    if (!containerRef.current) {
      return;
    }
    const isDark = matchMedia('(prefers-color-scheme: dark)').matches;
    const map = Leaflet.map(containerRef.current, {
      center: marker.getLatLng(),
      zoom: 14,
      attributionControl: false,
      layers: [createTileLayer(isDark ? 'dark' : 'light'), marker],
    }).on('click', event => handleClick(event.latlng));
    void fetchZoomRange().then(({ minZoom, maxZoom }) =>
      map.setMinZoom(minZoom).setMaxZoom(maxZoom)
    );
    return () => void map.remove();
  }, [marker]);

  useEffect(() => {
    marker.setLatLng(location);
  }, [marker, location]);

  return <div ref={containerRef} className="location-map" />;
}
