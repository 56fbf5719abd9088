// Place search and reverse geocoding over the area's places, held in memory.
import { Injectable } from '@nestjs/common';
import { AreaService } from '../area/area.service.js';
import type { Coordinate } from '../area/geometry.js';
import { ApiException } from '../common/api-exception.js';
import { NearestIndex } from './nearest-index.js';
import type { Place, PlaceRecord } from './place.js';
import { PlaceIndex } from './search/place-index.js';

/** Drops the fields that only the index needs. */
function toPlace({
  name,
  street,
  lat,
  lng,
  kind,
  category,
}: PlaceRecord): Place {
  return { name, street, lat, lng, kind, category };
}

@Injectable()
export class PlacesService {
  private readonly placeIndex: PlaceIndex;
  private readonly nearestIndex: NearestIndex<PlaceRecord>;

  constructor(private readonly areaService: AreaService) {
    const places = areaService.readFile<PlaceRecord[]>('places.json');
    this.placeIndex = new PlaceIndex(places);
    this.nearestIndex = new NearestIndex(places);
  }

  searchPlaces(query: string, proximity?: Coordinate): Place[] {
    return this.placeIndex.searchPlaces(query, proximity).map(toPlace);
  }

  findNearestPlace(coordinate: Coordinate): Place {
    if (!this.areaService.containsCoordinate(coordinate)) {
      throw new ApiException(
        'outside_service_area',
        'coordinate is outside the service area'
      );
    }
    const place = this.nearestIndex.findNearest(coordinate);
    if (!place) throw new ApiException('not_found', 'The area has no places');
    return toPlace(place);
  }
}
