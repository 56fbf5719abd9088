// Tests the file sharing adapter.

import Share from 'react-native-share';

import { shareFile } from './shareFile';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const RECEIPT = {
  fileName: 'ortolo-2027-000001.txt',
  mimeType: 'text/plain',
  content: 'Bahnhofstraße: 3,50 €',
};

test('encodes the content as UTF-8', async () => {
  await shareFile(RECEIPT);
  const base64 = Buffer.from(RECEIPT.content).toString('base64');
  expect(Share.open.mock.lastCall[0].urls).toEqual([
    `data:text/plain;base64,${base64}`,
  ]);
});

test('keeps the file name', async () => {
  await shareFile(RECEIPT);
  expect(Share.open.mock.lastCall[0].filenames).toEqual([RECEIPT.fileName]);
});

test('does not treat a dismissed sheet as a failure', async () => {
  await shareFile(RECEIPT);
  expect(Share.open.mock.lastCall[0].failOnCancel).toBe(false);
});
