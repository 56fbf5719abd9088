// Maps OpenStreetMap tags to the kind, category and search keywords of a place.
import type { NamedPlaceRecord, PlaceCategory } from '../../places/place.js';
import type { OsmTags } from '../osm/elements.js';

export type PlaceType = Pick<
  NamedPlaceRecord,
  'kind' | 'category' | 'keywords'
>;

/**
 * Maps a tag pattern, "key" or "key=value|value", to comma-separated keywords.
 * In the tables below, the first pattern that applies wins.
 */
type KeywordsByPattern = Record<string, string>;

const PATTERNS_BY_KIND = {
  station: {
    'railway=station|halt': 'Bahnhof, train station',
  },
  stop: {
    'amenity=bus_station': 'Busbahnhof, ZOB, bus station',
    'highway=bus_stop': 'Haltestelle, Bushaltestelle, bus stop',
    'railway=tram_stop': 'Haltestelle, tram stop',
  },
  locality: {
    'place=city|town|village|suburb|quarter|neighbourhood|hamlet|isolated_dwelling|farm':
      '',
  },
  street: {
    'place=square': '',
  },
} satisfies Partial<Record<PlaceType['kind'], KeywordsByPattern>>;

const PATTERNS_BY_CATEGORY: Record<PlaceCategory, KeywordsByPattern> = {
  health: {
    'amenity=pharmacy': 'Apotheke, pharmacy',
    'amenity=hospital': 'Krankenhaus, Klinikum, hospital',
    'amenity=clinic': 'Klinik, Arzt, clinic',
    'amenity=doctors': 'Arzt, Arztpraxis, doctor',
    'amenity=dentist': 'Zahnarzt, dentist',
    'amenity=veterinary': 'Tierarzt, vet',
    'amenity=nursing_home': 'Pflegeheim, Altenheim',
    'social_facility=nursing_home|assisted_living': 'Pflegeheim, Altenheim',
    'healthcare=physiotherapist': 'Physiotherapie',
    healthcare: '',
  },
  food: {
    'amenity=restaurant': 'Restaurant, Gaststätte',
    'amenity=cafe': 'Café, coffee',
    'amenity=fast_food|food_court': 'Imbiss, fast food',
    'amenity=bar|pub': 'Bar, Kneipe, pub',
    'amenity=biergarten': 'Biergarten',
    'amenity=ice_cream': 'Eisdiele, ice cream',
  },
  shop: {
    'shop=supermarket': 'Supermarkt, supermarket',
    'shop=bakery': 'Bäckerei, Bäcker, bakery',
    'shop=butcher': 'Metzgerei, Metzger, Fleischerei, butcher',
    'shop=chemist': 'Drogerie, drugstore',
    'shop=hairdresser': 'Friseur, Frisör, hairdresser',
    'shop=doityourself|hardware': 'Baumarkt, hardware store',
    'shop=beverages': 'Getränkemarkt',
    'shop=optician': 'Optiker, optician',
    'shop=books': 'Buchhandlung, bookshop',
    'shop=car_repair': 'Autowerkstatt, car repair',
    'shop=mall': 'Einkaufszentrum, shopping centre',
    'amenity=fuel': 'Tankstelle, petrol station',
    'amenity=marketplace': 'Wochenmarkt, market',
    shop: '',
  },
  education: {
    'amenity=school': 'Schule, school',
    'amenity=kindergarten|childcare': 'Kindergarten, Kita',
    'amenity=university': 'Hochschule, Universität, university',
    'amenity=college|music_school|language_school|driving_school': '',
  },
  worship: {
    'amenity=grave_yard': 'Friedhof, cemetery',
    'landuse=cemetery': 'Friedhof, cemetery',
    'building=church|cathedral': 'Kirche, church',
    'building=mosque': 'Moschee, mosque',
    'amenity=place_of_worship|monastery': '',
  },
  public: {
    'amenity=townhall': 'Rathaus, town hall',
    'amenity=police': 'Polizei, police',
    'amenity=fire_station': 'Feuerwehr, fire station',
    'amenity=post_office': 'Post, post office',
    'amenity=courthouse': 'Gericht, court',
    'amenity=community_centre|social_facility': '',
    'office=government': 'Amt, Behörde',
    'information=office|visitor_centre': 'Touristinfo',
  },
  lodging: {
    'tourism=hotel|motel': 'Hotel',
    'tourism=guest_house|hostel|apartment|chalet': 'Pension, Unterkunft',
    'tourism=camp_site|caravan_site': 'Campingplatz, campsite',
  },
  culture: {
    'amenity=library': 'Bibliothek, Bücherei, library',
    'amenity=cinema': 'Kino, cinema',
    'amenity=theatre': 'Theater, theatre',
    'amenity=arts_centre|events_venue|conference_centre': '',
    'tourism=museum|gallery': 'Museum',
    historic: '',
  },
  leisure: {
    'leisure=water_park|swimming_pool': 'Schwimmbad, swimming pool',
    'sport=swimming': 'Schwimmbad, swimming pool',
    'leisure=fitness_centre': 'Fitnessstudio, gym',
    'leisure=park': 'Park',
    'leisure=playground': 'Spielplatz, playground',
    'leisure=stadium': 'Stadion, stadium',
    'amenity=nightclub': 'Disco, club',
    leisure: '',
    'tourism=attraction|viewpoint|zoo|theme_park': '',
    club: '',
  },
  other: {
    'amenity=bank': 'Bank',
    'amenity=parking': 'Parkplatz, parking',
    amenity: '',
    office: '',
    craft: '',
    'aeroway=aerodrome': 'Flugplatz, airport',
    'man_made=works': '',
    'landuse=industrial|commercial|retail|allotments': '',
    building: '',
  },
};

function createRules(
  patterns: KeywordsByPattern,
  kind: PlaceType['kind'],
  category: PlaceType['category']
) {
  return Object.entries(patterns).map(([pattern, keywordList]) => {
    const [key = '', valueList] = pattern.split('=');
    const keywords = keywordList.split(', ').filter(Boolean);
    return {
      key,
      values: valueList?.split('|'),
      type: { kind, category, keywords },
    };
  });
}

function listKeys<Key extends string>(record: Record<Key, unknown>): Key[] {
  return Object.keys(record) as Key[];
}

const RULES = [
  ...listKeys(PATTERNS_BY_KIND).flatMap(kind =>
    createRules(PATTERNS_BY_KIND[kind], kind, null)
  ),
  ...listKeys(PATTERNS_BY_CATEGORY).flatMap(category =>
    createRules(PATTERNS_BY_CATEGORY[category], 'poi', category)
  ),
];

/** Returns null for an element that is no destination, such as a signpost. */
export function findPlaceType(tags: OsmTags): PlaceType | null {
  const rule = RULES.find(({ key, values }) => {
    const value = tags[key] ?? 'no';
    return values ? values.includes(value) : value !== 'no';
  });
  return rule?.type ?? null;
}
