// A place that riders can search for, as the area import writes it to places.json.

export const PLACE_KINDS = [
  'address',
  'street',
  'stop',
  'station',
  'poi',
  'locality',
] as const;

export const PLACE_CATEGORIES = [
  'health',
  'food',
  'shop',
  'education',
  'leisure',
  'culture',
  'worship',
  'public',
  'lodging',
  'other',
] as const;

export type PlaceKind = (typeof PLACE_KINDS)[number];
export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];

export interface Place {
  name: string;
  /** Second line: postcode and town for an address, street or locality; otherwise the address or street. */
  street: string;
  lat: number;
  lng: number;
  kind: PlaceKind;
  category: PlaceCategory | null;
}

export interface AddressRecord extends Place {
  kind: 'address';
  /** The value of addr:street, or of addr:place where there is no street. */
  streetName: string;
  /** One number ("7", "7b", "3 1/2") or one range ("10-14"). */
  houseNumber: string;
}

export interface NamedPlaceRecord extends Place {
  kind: Exclude<PlaceKind, 'address'>;
  /** Other names and words for the type of place ("Apotheke") that also find it. */
  keywords: string[];
}

export type PlaceRecord = AddressRecord | NamedPlaceRecord;
