import { matchColumns, parseHeader } from './columns';

test.each([
  ['Reel name', 'Drum no.', 'Cable', 'Van', 'Metres left'],
  ['Description', 'Reel #', 'Wire type', 'Warehouse', 'Footage'],
  ['name', 'reference', 'cableType', 'location', 'length_m'],
  ['Désignation', 'N° de touret', 'Type de câble', 'Dépôt', 'Longueur restante (ml)'],
  ['Bezeichnung', 'Trommel-Nr.', 'Kabeltyp', 'Lagerort', 'Restlänge in m'],
])('matches %s, %s, %s, %s and %s', (...headers) => {
  expect(matchColumns(headers)).toEqual({
    name: 0,
    reference: 1,
    cableType: 2,
    location: 3,
    length: 4,
  });
});

test('prefers the remaining length to the delivered length', () => {
  expect(matchColumns(['Length (m)', 'Length used (m)', 'Remaining'])).toEqual({ length: 2 });
});

test.each(['Qty', 'Stock (kg)', 'Remaining %', 'Used (m)', 'Diameter (mm)'])(
  'does not take %s for the length',
  (header) => {
    expect(matchColumns([header])).toEqual({});
  },
);

test.each([
  ['Length (ft)', 'ft'],
  ['Length（ft）', 'ft'],
  ['Länge in Fuß', 'ft'],
  ['Length in m', 'm'],
  ['Longueur en mètres', 'm'],
  ['Length [km]', 'km'],
  ['Length (in)', 'in'],
  ['Length in stock', null],
])('finds the unit of %s', (header, expectedUnit) => {
  expect(parseHeader(header).unit).toBe(expectedUnit);
});
