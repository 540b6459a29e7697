import { readContent } from '@test/spreadsheets';

import { setColumn } from './fields';

async function matchColumns(content) {
  return (await readContent(content)).sheets[0].layout.matchedColumns;
}

test.each([
  'Reel name;Drum no.;Cable;Van;Metres left',
  'Description;Reel #;Wire type;Warehouse;Footage',
  'name;reference;cableType;location;length_m',
  'Désignation;N° de touret;Type de câble;Dépôt;Longueur restante (ml)',
  'Bezeichnung;Trommel-Nr.;Kabeltyp;Lagerort;Restlänge in m',
])('matches %s', async (headers) => {
  expect(await matchColumns(`${headers}\nRiser;R-1;Cat6;Store;40`)).toEqual({
    name: 0,
    reference: 1,
    cableType: 2,
    location: 3,
    length: 4,
  });
});

test.each([
  'No. of cores;CSA (mm²);Colour;Remarks',
  'Nb conducteurs;Section;Couleur;Observations',
  'Aderzahl;Querschnitt [mm²];Farbe;Bemerkung',
])('matches %s', async (headers) => {
  const columns = await matchColumns(`${headers}\n3;2.5;red;Wet`);
  expect(columns).toEqual({ cores: 0, size: 1, color: 2, note: 3 });
});

test("prefers a reel's own number to a part number", async () => {
  expect(await matchColumns('Part no;Drum no\nP-1;D-1')).toEqual({ reference: 1 });
});

test('does not take a reel size for the cable size', async () => {
  expect(await matchColumns('Cable;Size;Left\nCat6;305 m;40')).not.toHaveProperty('size');
});

test('does not take a column of vehicles for the unit', async () => {
  expect(await matchColumns('Cable;Unit;Left\nCat6;Truck 4;40')).not.toHaveProperty('unit');
});

test('choosing the count column as the length clears the count and what was used', () => {
  expect(setColumn({ name: 0, length: 1, used: 2, count: 3 }, 'length', 3)).toEqual({
    name: 0,
    length: 3,
  });
});
