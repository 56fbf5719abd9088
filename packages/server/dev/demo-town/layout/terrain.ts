// The town's boundary, waters, railway and green spaces. Point lists are in
// metres east and north of the market square.
import type { OsmTags } from '../../../src/area-import/osm/elements.js';
import { parsePoints, sampleCurve } from '../plane.js';

export const BOUNDARY = parsePoints(
  '-1620,-180 -1660,380 -1480,820 -1340,1260 -820,1400 -420,1620 180,1640 620,1500 1120,1460 1480,1120 1620,620 1660,60 1560,-420 1380,-840 1160,-1300 640,-1560 40,-1620 -520,-1520 -1040,-1300 -1340,-900 -1420,-520'
);

export const RIVER_NAME = 'Auer Ach';
export const RIVER_WIDTH_M = 54;
export const RIVER = sampleCurve(
  parsePoints(
    '-6500,900 -5700,750 -5100,150 -4400,480 -3700,300 -3050,-220 -2200,-40 -1500,-300 -900,-570 -380,-470 100,-410 520,-520 900,-830 1450,-960 2100,-760 2850,-1250 3500,-1300 4100,-1000 4800,-1800 5600,-2050 6500,-1700'
  ),
  25
);

export const STREAMS = [
  {
    name: 'Mühlbach',
    points:
      '2300,5600 1750,4300 1850,3300 1150,2500 900,1850 640,1420 690,1100 560,800 600,480 520,250 560,-20 500,-250 520,-520',
  },
  {
    name: 'Erlenbach',
    points:
      '-2400,-5600 -1700,-4300 -1800,-3100 -1100,-2200 -820,-1500 -640,-1150 -660,-820 -560,-510',
  },
];

export const RAILWAY = sampleCurve(
  parsePoints(
    '-6500,-3500 -4000,-2300 -2350,-1150 -1560,-190 -1050,370 -600,700 100,1080 900,1450 2200,2200 4000,3000 6500,4800'
  ),
  25
);

export const STATION = {
  name: 'Bahnhof Auenbrück',
  position: '-590,680',
  streetName: 'Bahnhofsplatz',
  forecourt: '-588,580 -512,634 -545,688 -622,640',
};

export const MARKET_SQUARE = '-112,-26 -20,-32 104,-6 108,30 10,28 -108,12';

/** Areas that stay free of side streets and houses. */
export const OPEN_SPACES: { tags: OsmTags; outline: string }[] = [
  {
    tags: { leisure: 'park', name: 'Stadtpark' },
    outline:
      '385,-20 490,10 640,40 690,-120 660,-330 560,-440 400,-400 310,-240 365,-120',
  },
  {
    tags: { natural: 'water', name: 'Stadtweiher' },
    outline: '570,-150 610,-120 640,-170 622,-250 580,-285 555,-230',
  },
  {
    tags: { leisure: 'park', name: 'Hofgarten' },
    outline: '-250,215 -145,258 -35,308 -20,420 -150,440 -290,345',
  },
  {
    tags: { landuse: 'cemetery', name: 'Alter Friedhof' },
    outline: '-800,-10 -640,10 -560,0 -555,-140 -690,-165 -805,-150',
  },
  {
    tags: { leisure: 'park', name: 'Sportpark Au' },
    outline: '90,-490 300,-505 520,-610 560,-720 400,-745 220,-680 85,-640',
  },
  {
    tags: { landuse: 'allotments' },
    outline: '-1330,-100 -1130,-130 -1060,-300 -1130,-400 -1400,-270',
  },
  {
    tags: { leisure: 'park', name: 'Am Kalvarienberg' },
    outline: '130,700 290,660 420,720 450,880 340,980 180,920',
  },
  {
    tags: { natural: 'wood' },
    outline: '230,790 330,740 410,800 400,900 320,950 240,890',
  },
  {
    tags: { landuse: 'forest', name: 'Stadtwald' },
    outline:
      '800,1010 900,980 1080,1090 1330,1140 1650,1250 1720,1700 1500,1740 1180,1520 860,1370 740,1200',
  },
  {
    tags: { landuse: 'forest', name: 'Auwald' },
    outline:
      '1020,-800 1100,-660 1330,-600 1620,-540 1760,-660 1720,-840 1420,-900',
  },
  {
    tags: { landuse: 'forest', name: 'Eichholz' },
    outline:
      '-1500,-560 -1250,-560 -1130,-760 -1180,-1020 -1020,-1300 -1250,-1620 -1700,-1500 -1850,-1000',
  },
  {
    tags: { natural: 'water', name: 'Auensee' },
    outline:
      '930,-1030 1080,-1040 1250,-1110 1290,-1230 1170,-1290 1060,-1210 950,-1160',
  },
];
