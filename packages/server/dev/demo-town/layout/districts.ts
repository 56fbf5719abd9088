// The town's districts and the villages around it, where side streets grow.
import {
  isInsideRing,
  movePoint,
  parsePoint,
  parsePoints,
  type Point,
} from '../plane.js';

export type DistrictStyle = 'oldTown' | 'urban' | 'suburban' | 'commercial';

export interface District {
  name: string;
  style: DistrictStyle;
  outline: Point[];
  /** Where the name stands; default: the centre of `outline`. */
  labelPoint?: Point;
  /** Names for the side streets, longest street first. Empty in villages. */
  streetNames: string[];
}

/** Appends `straße` to the first `streetCount` stems and `weg` to the rest. */
function buildNames(stems: string, streetCount: number): string[] {
  return stems
    .split(' ')
    .map((stem, index) => stem + (index < streetCount ? 'straße' : 'weg'));
}

/** Where outlines overlap, the earlier district applies. */
// prettier-ignore
export const TOWN_DISTRICTS: District[] = [
  {
    name: 'Altstadt',
    labelPoint: [20, 160],
    style: 'oldTown',
    outline: parsePoints('-250,-210 -345,-135 -350,-10 -305,85 -270,190 -150,235 -20,290 130,300 240,220 290,115 360,20 350,-125 270,-200 150,-240 20,-280 -130,-285'),
    streetNames: 'Weber Schmied Bäcker Metzger Färber Hafner Kloster Salz Brunnen Turm Korn Sattler Glocken Münz Seiler Lebzelter Schäffler Waag Zinn Engel Hirsch Löwen Kronen Pfarr'.split(' ').map(stem => `${stem}gasse`),
  },
  {
    name: 'Bahnhofsviertel',
    labelPoint: [-560, 330],
    style: 'urban',
    outline: parsePoints('-1000,-10 -1030,300 -600,660 -70,950 120,660 470,500 540,200 360,20 330,-330 -100,-370 -480,-400 -540,0'),
    streetNames: buildNames('Post Garten Friedens Brauerei Zeughaus Ziegel Kanal Anger Jäger Schützen Kapellen Amts Hopfen Feld Wall Linden Kreuz Park Sonnen Frühlings Sommer Herbst Winter Morgen Brunnen Keller Stifts Hof Graben Tor Schranken Zoll Bleich Stadel Remisen Laternen Kutscher Boten Fuhrmanns Wagner Drechsler Gürtler Kürschner Tuchmacher Buchbinder Uhrmacher Glaser Zimmerer Steinmetz Küfer Nagler Spengler Korbmacher Messerer', 26),
  },
  {
    name: 'Gewerbepark West',
    style: 'commercial',
    outline: parsePoints('-1400,100 -1560,330 -1440,720 -1220,1080 -800,1230 -330,1290 -200,980 -620,740 -1080,400'),
    streetNames: buildNames('Gewerbe Werk Lager Handwerker Kies Maschinen Messe Speditions Holz Stahl Kupfer Glas Solar Turbinen Kran Silo Eisen Zink Montage Fracht Paletten Container', 14),
  },
  {
    name: 'Mühlfeld',
    style: 'suburban',
    outline: parsePoints('-480,-400 -880,-490 -1120,-380 -1330,-40 -1060,330 -900,100 -500,30'),
    streetNames: buildNames('Weiden Wehr Insel Flößer Fähr Forellen Hecht Biber Schilf Otter Libellen Kiesel Quell Ufer Karpfen Barben Reusen Binsen Zander Aal Äschen Huchen Schleien Krebs Muschel Teich Furt Kahn Ruder Angler Nachen Damm Schleusen', 4),
  },
  {
    name: 'Hochfeld',
    style: 'suburban',
    outline: parsePoints('-330,1290 -380,1480 -60,1560 340,1540 590,1360 720,1000 900,850 700,590 470,480 100,600 -200,950'),
    streetNames: buildNames('Ahorn Birken Buchen Eichen Kastanien Tannen Ulmen Eschen Fichten Kiefern Lärchen Erlen Pappel Akazien Eiben Holunder Hasel Schlehen Wacholder Kirsch Apfel Birnbaum Nussbaum Quitten Weißdorn Platanen Espen Zedern Föhren Mispel Ginster Liguster Sanddorn Maulbeer Brombeer Himbeer Vogelbeer Hainbuchen Robinien Walnuss Zwetschgen Mirabellen Pfirsich Mandel Hagebutten Efeu', 8),
  },
  {
    name: 'Weinberg',
    style: 'suburban',
    outline: parsePoints('470,480 700,640 950,920 1400,1070 1520,760 1560,260 1050,60 540,60'),
    streetNames: buildNames('Reben Winzer Kelter Trauben Panorama Alpen Zugspitz Watzmann Wendelstein Arber Karwendel Nebelhorn Brauneck Hochgrat Rachel Lusen Osser Jenner Wallberg Grünten Säuling Kampenwand Hochries Riesling Silvaner Burgunder Traminer Muskateller Hang Höhen Terrassen Sonnleiten Felsen Gipfel Almen Steig Sattel Kamm Grat Joch Tobel Klamm Gams Steinbock Murmeltier Latschen Zirben Firn Hütten Senner Kogel Spätlese Rebstock Spalier Fass Most', 11),
  },
  {
    name: 'Ostervorstadt',
    style: 'suburban',
    outline: parsePoints('640,70 1050,70 1560,260 1520,-200 1300,-500 980,-620 800,-640 640,-460'),
    streetNames: buildNames('Falken Adler Lerchen Schwalben Storchen Amsel Drossel Finken Meisen Staren Zeisig Specht Reiher Kranich Eulen Sperber Fasanen Kiebitz Nachtigallen Rotkehlchen Bussard Habicht Möwen Dohlen Elstern Pirol Wachtel Milan Kuckucks Zaunkönig Stieglitz Gimpel Kleiber Ammer Häher Rebhuhn Schwanen Tauben Uhu Kauz Sperlings Eisvogel Bachstelzen', 5),
  },
  {
    name: 'Erlenau',
    style: 'suburban',
    outline: parsePoints('45,-500 -400,-560 -850,-670 -1060,-820 -980,-1200 -640,-1420 -200,-1480 -90,-1200 -60,-850'),
    streetNames: buildNames('Blumen Wiesen Flieder Tulpen Nelken Rosen Lilien Veilchen Astern Dahlien Enzian Mohn Kornblumen Margeriten Primel Narzissen Krokus Lavendel Malven Anemonen Klee Salbei Arnika Distel Farn Heide Iris Jasmin Kamillen Melissen Thymian Minze Rosmarin Majoran Kerbel Fenchel Anis Kümmel Dill Beifuß Akelei Aurikel Phlox Lupinen Wicken Reseden Zinnien Gladiolen', 6),
  },
  {
    name: 'Südstadt',
    style: 'suburban',
    outline: parsePoints('45,-560 -60,-850 -90,-1200 -200,-1480 250,-1500 700,-1400 860,-1120 760,-800 560,-690'),
    streetNames: buildNames('Donau Isar Lech Inn Main Altmühl Amper Iller Naab Regen Salzach Loisach Würm Vils Rott Paar Ilm Abens Glonn Wertach Mangfall Alz Traun Isen Sempt Pegnitz Saale Tauber Wörnitz Günz Ammersee Chiemsee Tegernsee Walchensee Kochelsee Schliersee Königssee Eibsee Staffelsee Wörthsee Pilsensee Simssee Alpsee Forggensee Spitzingsee Riegsee Hopfensee Bannwaldsee Sylvenstein Hintersee Barmsee Lautersee Badersee Schwansee', 12),
  },
];

/** Name, centre and radius in metres. */
const VILLAGE_LAYOUTS: [string, string, number][] = [
  ['Achhausen', '-2700,620', 380],
  ['Oberlindach', '-280,2420', 400],
  ['Kirchried', '2950,180', 420],
  ['Haselfurt', '-350,-2500', 380],
  ['Rebling', '3020,1750', 280],
  ['Eschenreut', '-2950,-2680', 330],
  ['Moosanger', '3120,-2220', 300],
  ['Tannöd', '-2950,3600', 300],
  ['Birkenzell', '-620,4500', 320],
  ['Weiherdorf', '-820,-4600', 340],
  ['Sandhofen', '-5100,1620', 330],
  ['Hohenau', '5150,740', 340],
  ['Grubach', '3600,4800', 300],
  ['Lohfeld', '520,-5500', 280],
  ['Aichet', '-3550,5600', 260],
];

const VILLAGE_CORNER_COUNT = 9;

function createVillageOutline(center: Point, radius: number): Point[] {
  return Array.from({ length: VILLAGE_CORNER_COUNT }, (_, index) =>
    movePoint(
      { point: center, heading: (2 * Math.PI * index) / VILLAGE_CORNER_COUNT },
      radius * (1 + 0.3 * Math.sin(radius + index ** 2))
    )
  );
}

export const VILLAGES: District[] = VILLAGE_LAYOUTS.map(
  ([name, center, radius]) => ({
    name,
    style: 'suburban',
    outline: createVillageOutline(parsePoint(center), radius),
    streetNames: [],
  })
);

export const DISTRICTS = [...TOWN_DISTRICTS, ...VILLAGES];

export function findDistrict(point: Point): District | undefined {
  return DISTRICTS.find(({ outline }) => isInsideRing(point, outline));
}
