import { parseHeader } from './header';

test.each([
  ['Length (ft)', 'ft'],
  ['Length（ft）', 'ft'],
  ['Länge in Fuß', 'ft'],
  ['Length in m', 'm'],
  ['Longueur en mètres', 'm'],
  ['Length [km]', 'km'],
  ['Length (in)', 'in'],
  ['Length in stock', null],
  ['Goods in', null],
])('finds the unit of %s', (header, expectedUnit) => {
  expect(parseHeader(header).unit).toBe(expectedUnit);
});
