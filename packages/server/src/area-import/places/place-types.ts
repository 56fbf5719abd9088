// Maps OpenStreetMap tags to the kind, category and search keywords of a place.
import type { NamedPlaceRecord, PlaceCategory } from '../../places/place.js';
import type { OsmTags } from '../osm/elements.js';

export type PlaceType = Pick<
  NamedPlaceRecord,
  'kind' | 'category' | 'keywords'
>;

/** A rule applies if the tag `key` has one of `values`, or any value without them. */
interface Rule extends PlaceType {
  key: string;
  values: string[];
}

/** `pattern` is "key" or "key=value|value"; `keywords` are separated by commas. */
function createRule(
  pattern: string,
  type: PlaceCategory | 'station' | 'stop' | 'locality' | 'street',
  keywords = ''
): Rule {
  const [key = '', values = ''] = pattern.split('=');
  const isKind =
    type === 'station' ||
    type === 'stop' ||
    type === 'locality' ||
    type === 'street';
  return {
    key,
    values: values.split('|').filter(Boolean),
    kind: isKind ? type : 'poi',
    category: isKind ? null : type,
    keywords: keywords.split(', ').filter(Boolean),
  };
}

/** The first rule that applies wins. */
// prettier-ignore
const RULES = [
  createRule('railway=station|halt', 'station', 'Bahnhof, train station'),
  createRule('amenity=bus_station', 'stop', 'Busbahnhof, ZOB, bus station'),
  createRule('highway=bus_stop', 'stop', 'Haltestelle, Bushaltestelle, bus stop'),
  createRule('railway=tram_stop', 'stop', 'Haltestelle, tram stop'),
  createRule('place=city|town|village|suburb|quarter|neighbourhood|hamlet|isolated_dwelling|farm', 'locality'),
  createRule('place=square', 'street'),

  createRule('amenity=pharmacy', 'health', 'Apotheke, pharmacy'),
  createRule('amenity=hospital', 'health', 'Krankenhaus, Klinikum, hospital'),
  createRule('amenity=clinic', 'health', 'Klinik, Arzt, clinic'),
  createRule('amenity=doctors', 'health', 'Arzt, Arztpraxis, doctor'),
  createRule('amenity=dentist', 'health', 'Zahnarzt, dentist'),
  createRule('amenity=veterinary', 'health', 'Tierarzt, vet'),
  createRule('amenity=nursing_home', 'health', 'Pflegeheim, Altenheim'),
  createRule('social_facility=nursing_home|assisted_living', 'health', 'Pflegeheim, Altenheim'),
  createRule('healthcare=physiotherapist', 'health', 'Physiotherapie'),
  createRule('healthcare', 'health'),

  createRule('amenity=restaurant', 'food', 'Restaurant, Gaststätte'),
  createRule('amenity=cafe', 'food', 'Café, coffee'),
  createRule('amenity=fast_food|food_court', 'food', 'Imbiss, fast food'),
  createRule('amenity=bar|pub', 'food', 'Bar, Kneipe, pub'),
  createRule('amenity=biergarten', 'food', 'Biergarten'),
  createRule('amenity=ice_cream', 'food', 'Eisdiele, ice cream'),

  createRule('shop=supermarket', 'shop', 'Supermarkt, supermarket'),
  createRule('shop=bakery', 'shop', 'Bäckerei, Bäcker, bakery'),
  createRule('shop=butcher', 'shop', 'Metzgerei, Metzger, Fleischerei, butcher'),
  createRule('shop=chemist', 'shop', 'Drogerie, drugstore'),
  createRule('shop=hairdresser', 'shop', 'Friseur, Frisör, hairdresser'),
  createRule('shop=doityourself|hardware', 'shop', 'Baumarkt, hardware store'),
  createRule('shop=beverages', 'shop', 'Getränkemarkt'),
  createRule('shop=optician', 'shop', 'Optiker, optician'),
  createRule('shop=books', 'shop', 'Buchhandlung, bookshop'),
  createRule('shop=car_repair', 'shop', 'Autowerkstatt, car repair'),
  createRule('shop=mall', 'shop', 'Einkaufszentrum, shopping centre'),
  createRule('amenity=fuel', 'shop', 'Tankstelle, petrol station'),
  createRule('amenity=marketplace', 'shop', 'Wochenmarkt, market'),
  createRule('shop', 'shop'),

  createRule('amenity=school', 'education', 'Schule, school'),
  createRule('amenity=kindergarten|childcare', 'education', 'Kindergarten, Kita'),
  createRule('amenity=university', 'education', 'Hochschule, Universität, university'),
  createRule('amenity=college|music_school|language_school|driving_school', 'education'),

  createRule('amenity=library', 'culture', 'Bibliothek, Bücherei, library'),
  createRule('amenity=cinema', 'culture', 'Kino, cinema'),
  createRule('amenity=theatre', 'culture', 'Theater, theatre'),
  createRule('amenity=arts_centre|events_venue|conference_centre', 'culture'),
  createRule('tourism=museum|gallery', 'culture', 'Museum'),

  createRule('amenity=grave_yard', 'worship', 'Friedhof, cemetery'),
  createRule('landuse=cemetery', 'worship', 'Friedhof, cemetery'),
  createRule('building=church|cathedral', 'worship', 'Kirche, church'),
  createRule('building=mosque', 'worship', 'Moschee, mosque'),
  createRule('amenity=place_of_worship|monastery', 'worship'),

  createRule('amenity=townhall', 'public', 'Rathaus, town hall'),
  createRule('amenity=police', 'public', 'Polizei, police'),
  createRule('amenity=fire_station', 'public', 'Feuerwehr, fire station'),
  createRule('amenity=post_office', 'public', 'Post, post office'),
  createRule('amenity=courthouse', 'public', 'Gericht, court'),
  createRule('amenity=community_centre|social_facility', 'public'),
  createRule('office=government', 'public', 'Amt, Behörde'),
  createRule('amenity=bank', 'other', 'Bank'),

  createRule('tourism=hotel|motel', 'lodging', 'Hotel'),
  createRule('tourism=guest_house|hostel|apartment|chalet', 'lodging', 'Pension, Unterkunft'),
  createRule('tourism=camp_site|caravan_site', 'lodging', 'Campingplatz, campsite'),

  createRule('leisure=water_park|swimming_pool', 'leisure', 'Schwimmbad, swimming pool'),
  createRule('sport=swimming', 'leisure', 'Schwimmbad, swimming pool'),
  createRule('leisure=fitness_centre', 'leisure', 'Fitnessstudio, gym'),
  createRule('leisure=park', 'leisure', 'Park'),
  createRule('leisure=playground', 'leisure', 'Spielplatz, playground'),
  createRule('leisure=stadium', 'leisure', 'Stadion, stadium'),
  createRule('amenity=nightclub', 'leisure', 'Disco, club'),
  createRule('leisure', 'leisure'),
  createRule('information=office|visitor_centre', 'public', 'Touristinfo'),
  createRule('tourism=attraction|viewpoint|zoo|theme_park', 'leisure'),
  createRule('historic', 'culture'),

  createRule('amenity=parking', 'other', 'Parkplatz, parking'),
  createRule('amenity', 'other'),
  createRule('office', 'other'),
  createRule('craft', 'other'),
  createRule('club', 'leisure'),
  createRule('aeroway=aerodrome', 'other', 'Flugplatz, airport'),
  createRule('man_made=works', 'other'),
  createRule('landuse=industrial|commercial|retail|allotments', 'other'),
  createRule('building', 'other'),
];

/** Returns null for an element that is no destination, such as a signpost. */
export function findPlaceType(tags: OsmTags): PlaceType | null {
  const rule = RULES.find(({ key, values }) => {
    const value = tags[key] ?? 'no';
    return values.length > 0 ? values.includes(value) : value !== 'no';
  });
  if (!rule) return null;
  return { kind: rule.kind, category: rule.category, keywords: rule.keywords };
}
