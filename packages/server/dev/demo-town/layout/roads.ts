// The roads and paths that are drawn by hand. Each is a curve through its
// points, and an end near an earlier road joins that road.

type RoadLayout = [highway: string, name: string | undefined, points: string];

// prettier-ignore
export const ROADS: RoadLayout[] = [
  // The ring on the line of the town wall
  ['secondary', 'Westlicher Stadtgraben', '-250,-210 -345,-135 -350,-10 -305,85 -270,190'],
  ['secondary', 'Nördlicher Stadtgraben', '-270,190 -150,235 -20,290 130,300 240,220'],
  ['secondary', 'Östlicher Stadtgraben', '240,220 290,115 360,20 350,-125 270,-200'],
  ['secondary', 'Südlicher Stadtgraben', '270,-200 150,-240 20,-280 -130,-285 -250,-210'],

  // Arterial roads
  ['primary', 'Augsburger Straße', '-350,-10 -650,30 -1000,-10 -1400,130 -1900,330 -2700,560 -3600,1200 -4800,1500 -6500,2500'],
  ['secondary', 'Ingolstädter Straße', '-20,290 10,560 -70,850 -150,1200 -60,1650 -300,2400 -150,3300 -700,4600 -600,6500'],
  ['primary', 'Landshuter Straße', '360,20 680,90 1050,60 1450,190 1950,260 2900,150 3800,650 5000,700 6500,1400'],
  ['primary', 'Münchner Straße', '20,-280 40,-410 45,-560 -60,-850 -90,-1200 -300,-1650 -350,-2500 -900,-3500 -800,-4800 -1300,-6500'],
  ['secondary', 'Weinbergstraße', '240,220 430,430 700,590 950,880 1350,1070 2000,1220 3000,1750 4100,1900 5200,2700 6500,2900'],
  ['trunk', undefined, '600,6500 1250,4600 1450,3100 1850,1700 1950,260 1900,-900 1500,-2200 1700,-3700 2600,-5000 2900,-6500'],
  ['trunk_link', undefined, '1780,245 1815,330 1900,430 1945,560'],
  ['trunk_link', undefined, '2110,255 2075,160 1990,70 1950,-60'],

  // Collector roads
  ['tertiary', 'Bahnhofstraße', '-270,190 -370,340 -470,480 -545,610'],
  ['tertiary', 'Güterstraße', '-1000,-10 -930,220 -760,440 -545,610 -300,740 -70,850'],
  ['tertiary', 'Schulstraße', '-470,480 -240,545 10,560 240,545 430,430'],
  ['tertiary', 'Klinikstraße', '700,590 900,470 1010,280 1050,60'],
  ['tertiary', 'Auenstraße', '1050,60 1020,-200 880,-470 740,-700 600,-900'],
  ['tertiary', 'Freisinger Straße', '-60,-850 250,-830 600,-900 780,-1250 900,-1900 500,-2900 700,-4200 300,-6500'],
  ['tertiary', 'Dachauer Straße', '-60,-850 -400,-800 -760,-880 -930,-1300 -1000,-1800 -1900,-2400 -3000,-2700 -4000,-3900 -5600,-5600'],
  ['tertiary', 'Mühlstraße', '-250,-210 -470,-300 -760,-330 -960,-230 -1000,-10'],
  ['tertiary', 'Industriestraße', '-1400,130 -1370,450 -1150,780 -750,1050 -400,1170 -150,1200'],
  ['tertiary', 'Hochfeldstraße', '-150,1200 120,1300 380,1420 560,1750 500,2500 700,3400 150,4200 -660,4450'],
  ['tertiary', 'Bergstraße', '-70,850 150,990 420,1080 640,930 800,690'],
  ['tertiary', 'Ostring', '1350,1070 1330,800 1400,500 1450,190 1380,-120 1220,-340 950,-360'],
  ['tertiary', 'Südring', '-850,-1080 -520,-1220 -90,-1200 330,-1240 740,-1150'],

  // The old town
  ['residential', 'Oberer Markt', '-350,-10 -240,-28 -110,-10'],
  ['living_street', 'Marktplatz', '-110,-10 0,-14 105,10'],
  ['residential', 'Unterer Markt', '105,10 230,38 360,20'],
  ['residential', 'Brückengasse', '0,-14 -12,-100 22,-190 20,-280'],
  ['residential', 'Pfleggasse', '-50,-12 -62,90 -28,190 -20,290'],
  ['residential', 'Kirchgasse', '85,5 90,90 150,160 240,220'],
  ['residential', 'Rosengasse', '-150,-17 -175,80 -270,190'],
  ['residential', 'Spitalgasse', '-130,-14 -160,-120 -250,-210'],
  ['residential', 'Gerbergasse', '135,18 160,-90 270,-200'],
  ['residential', 'Herrengasse', '-175,80 -62,100 20,125 100,110'],
  ['residential', 'Fischergasse', '-160,-120 -80,-130 -8,-115 80,-110 160,-90'],
  ['residential', 'Am Zwinger', '-200,112 -130,160 -28,195 70,205 160,168'],
  ['residential', 'Badgasse', '-200,-165 -100,-205 22,-195 110,-175 195,-135'],

  // Paths
  ['footway', 'Parkweg', '350,-60 430,-90 510,-60 620,-60 670,-180 620,-330 520,-390 420,-330 400,-210 320,-140'],
  ['footway', undefined, '430,-90 470,-200 520,-390'],
  ['footway', undefined, '620,-60 650,10 670,88'],
  ['footway', 'Achsteg', '420,-330 370,-420 330,-540 290,-680 270,-830'],
  ['footway', undefined, '-150,235 -150,340 -190,430 -200,550'],
  ['footway', undefined, '-340,300 -240,320 -150,340 -70,380 -5,390'],
  ['footway', undefined, '-680,30 -680,-80 -690,-200 -700,-330'],
  ['steps', 'Kalvarienbergstiege', '240,545 250,610 262,690'],
  ['footway', 'Kreuzweg', '262,690 220,790 290,850 330,940 330,1060'],
  ['steps', 'Bahnhofstreppe', '-500,638 -520,680 -540,715'],
  ['footway', 'Bahnsteg', '-540,715 -620,850 -700,1070'],
  ['track', 'Eichholzweg', '-850,-1080 -1080,-1080 -1300,-930 -1520,-1000 -1640,-1280 -1350,-1480 -960,-1450'],
  ['track', 'Stadtwaldweg', '1000,920 960,1130 1120,1300 1400,1330 1560,1130'],
  ['track', 'Auwaldweg', '1220,-340 1260,-600 1400,-740 1450,-925'],
  ['footway', 'Seeweg', '745,-1150 880,-1170 1040,-1260 1200,-1330 1330,-1220 1290,-1070 1200,-965'],

  // Country roads
  ['unclassified', undefined, '-2700,560 -2600,1500 -1900,2200 -1100,2350 -300,2400'],
  ['unclassified', undefined, '-2600,1500 -3100,2700 -2900,3800 -3600,5200 -3500,6500'],
  ['unclassified', undefined, '-2700,560 -3300,-500 -3400,-1400 -3000,-2700'],
  ['unclassified', undefined, '2900,150 3100,900 3000,1750 2900,2900 3300,4200 4300,5800'],
  ['unclassified', undefined, '2900,150 3150,-900 3100,-2200 3900,-3200 4600,-4600 6000,-5600'],
  ['unclassified', undefined, '-350,-2500 600,-2600 1900,-2700 3100,-2200'],
];
