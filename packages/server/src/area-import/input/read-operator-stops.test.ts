// Tests of reading stops.csv.
import path from 'node:path';
import { expect, test } from 'vitest';
import { createInputDirectory } from '../../../test/fixtures/input-directory.js';
import { readOperatorStops } from './read-operator-stops.js';

const HEADER = 'stop_id,stop_name,stop_lat,stop_lon';
const EXCEL_TABLE =
  'stop_id;stop_name;stop_lat;stop_lon\r\n01;Mühle, Süd;50,001;10,002\r\n';

function readStops(content) {
  return readOperatorStops(
    path.join(createInputDirectory({ 'stops.csv': content }), 'stops.csv')
  );
}

test.each([
  ['GTFS', `${HEADER}\n01,"Mühle, Süd",50.001,10.002\n`],
  ['semicolons and decimal commas', EXCEL_TABLE],
  ['a byte order mark', `\uFEFF${EXCEL_TABLE}`],
  ['a title row', `Haltestellen, Stand Mai;;;\r\n${EXCEL_TABLE}`],
  ['empty rows', `\r\n;;;\r\n${EXCEL_TABLE};;;\r\n\r\n`],
  ['tabs', EXCEL_TABLE.replaceAll(';', '\t')],
  ['quoted decimal commas', `${HEADER}\n01,"Mühle, Süd","50,001","10,002"`],
  [
    'reordered and extra columns',
    'Stop_Lon; stop_lat ;zone_id;stop_name;stop_id\n10.002;50.001;1; Mühle, Süd ;01',
  ],
])('reads a file with %s', async (_, content) => {
  expect(await readStops(content)).toEqual([
    { id: '01', name: 'Mühle, Süd', lat: 50.001, lng: 10.002 },
  ]);
});

test.each([
  ['Windows-1252', Buffer.from(EXCEL_TABLE, 'latin1')],
  ['UTF-16', Buffer.from(`\uFEFF${EXCEL_TABLE}`, 'utf16le')],
])('says that %s is not UTF-8', async (_, content) => {
  await expect(readStops(content)).rejects.toThrow(
    /stops\.csv: the text is not UTF-8/
  );
});

test.each([
  [
    'stop_id,stop_name,stop_lat\n1,Markt,50',
    /no header row has the columns .*stop_lon/,
  ],
  [`${HEADER}\n1,Markt,,10`, /line 2: stop_lat is ""/],
  [`${HEADER}\n1,Markt,50.001.234,10`, /line 2: stop_lat is "50.001.234"/],
  [`${HEADER}\n1,Markt,50001234,10`, /line 2: stop_lat is "50001234"/],
  [
    `${HEADER}\n1,Markt,50,001,10,002`,
    /line 2: the row has 6 values for 4 columns/,
  ],
  [`${HEADER}\n1,,50,10`, /line 2: stop_name is empty/],
  [
    `${HEADER}\n1,Markt,50,10\n\n1,Schule,50,10`,
    /line 4: stop_id "1" is used twice/,
  ],
  [`${HEADER}\n1,"Markt,50,10`, /stops\.csv: Quote Not Closed/],
])('names the fault in %j', async (content, expectedMessage) => {
  await expect(readStops(content)).rejects.toThrow(expectedMessage);
});
