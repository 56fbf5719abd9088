// The town's named places. Each moves to the street nearest to its position.

export type Footprint = 'hall' | 'wings' | 'church';

type LandmarkLayout = [
  name: string,
  tag: string,
  position: string,
  footprint: Footprint,
  widthM: number,
  depthM: number,
];

/** Places with a building of their own. */
// prettier-ignore
export const LANDMARKS: LandmarkLayout[] = [
  ['Rathaus', 'amenity=townhall', '20,40', 'hall', 42, 20],
  ['Stadtpfarrkirche St. Martin', 'amenity=place_of_worship', '130,70', 'church', 56, 26],
  ['Klinikum Auenbrück', 'amenity=hospital', '1010,400', 'wings', 140, 90],
  ['Stadthalle', 'amenity=events_venue', '130,-320', 'hall', 72, 40],
  ['Gymnasium Auenbrück', 'amenity=school', '-130,600', 'wings', 96, 56],
  ['Grundschule Südstadt', 'amenity=school', '200,-880', 'wings', 66, 40],
  ['Realschule am Weinberg', 'amenity=school', '1300,640', 'wings', 84, 48],
  ['Hallenbad', 'leisure=water_park', '90,-720', 'hall', 54, 36],
  ['Auferstehungskirche', 'amenity=place_of_worship', '-330,-850', 'church', 40, 20],
  ['Feuerwehr', 'amenity=fire_station', '-720,70', 'hall', 48, 22],
  ['Frischemarkt West', 'shop=supermarket', '-900,100', 'hall', 62, 38],
  ['Supermarkt am Ostring', 'shop=supermarket', '1250,80', 'hall', 60, 36],
  ['Südmarkt', 'shop=supermarket', '-30,-1100', 'hall', 52, 32],
  ['Baumarkt Auenbrück', 'shop=doityourself', '-1280,700', 'hall', 110, 62],
  ['Seniorenheim Auenblick', 'amenity=social_facility', '960,-220', 'wings', 64, 40],
  ['Kindergarten Sonnenschein', 'amenity=kindergarten', '80,1330', 'wings', 36, 24],
];

/** Places inside an ordinary building. */
export const TENANTS: [name: string, tag: string, position: string][] = [
  ['Markt-Apotheke', 'amenity=pharmacy', '-70,-40'],
  ['Bahnhof-Apotheke', 'amenity=pharmacy', '-440,470'],
  ['Apotheke am Klinikum', 'amenity=pharmacy', '980,260'],
  ['Linden-Apotheke', 'amenity=pharmacy', '-100,-900'],
  ['Ärztehaus am Stadtgraben', 'amenity=doctors', '-365,60'],
  ['Zahnarztpraxis Hochfeld', 'amenity=dentist', '-110,1120'],
  ['Stadtbibliothek', 'amenity=library', '-80,150'],
  ['Stadtmuseum', 'tourism=museum', '-180,-110'],
  ['Lichtspielhaus', 'amenity=cinema', '240,20'],
  ['Café am Markt', 'amenity=cafe', '60,-30'],
  ['Eiscafé Lagune', 'amenity=ice_cream', '-190,-5'],
  ['Gasthof Zur Brücke', 'amenity=restaurant', '5,-240'],
  ['Trattoria Al Ponte', 'amenity=restaurant', '20,-620'],
  ['Stadtbäckerei', 'shop=bakery', '150,40'],
  ['Backstube Erlenau', 'shop=bakery', '-480,-830'],
  ['Buchhandlung am Tor', 'shop=books', '-290,-40'],
  ['Hotel Am Bahnhof', 'tourism=hotel', '-500,570'],
  ['Polizei', 'amenity=police', '330,340'],
  ['Postfiliale', 'amenity=post_office', '-350,340'],
  ['Volkshochschule', 'amenity=college', '150,570'],
];

export const BUS_STOPS: [name: string, position: string][] = [
  ['Bahnhof', '-520,620'],
  ['Markt (Rathaus)', '-20,-14'],
  ['Oberes Tor', '-400,0'],
  ['Stadtpark', '450,45'],
  ['Stadthalle', '110,-272'],
  ['Klinikum', '965,380'],
  ['Gymnasium', '-120,555'],
  ['Realschule', '1365,630'],
  ['Friedhof', '-700,30'],
  ['Hallenbad', '-5,-720'],
  ['Grundschule', '190,-830'],
  ['Erlenau Kirche', '-340,-805'],
  ['Südring', '300,-1240'],
  ['Mühlfeld', '-800,-320'],
  ['Gewerbepark', '-1240,680'],
  ['Hochfeld', '100,1292'],
  ['Seniorenheim', '1015,-210'],
  ['Weinberg', '900,820'],
];
