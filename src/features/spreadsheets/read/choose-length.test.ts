import { createI18n } from '@/utils/i18n/i18n';
import { parseLengthsM, readContent } from '@test/spreadsheets';

import { formatSourceLabel, formatSourceSample } from '../import/length-source-format';

const { t } = createI18n('en');

async function readLayout(content) {
  return (await readContent(content)).sheets[0].layout;
}

async function listOptionLabels(content) {
  const layout = await readLayout(content);
  return layout.lengthOptions.map((source) => formatSourceLabel(source, layout, t));
}

describe('what is left outranks what was delivered', () => {
  test.each([
    'Length (m);Remaining',
    'Drum length (m);In stock (m)',
    'Put-up (m);On hand',
    'Original length;Length',
    'Opening stock;Closing stock',
    'Length (m);Est. remaining',
    'Longueur d’origine;Reste',
    'Lg (m);Lg dispo',
    'Longueur livrée (m);Qté en stock (ml)',
    'Lieferlänge [m];Restlänge [m]',
    'Anfangsbestand (m);Endbestand (m)',
    'Länge;Noch vorhanden',
  ])('in %s', async (headers) => {
    expect(await parseLengthsM(`Name;${headers}\nRiser;400;90`)).toEqual([90]);
  });

  test('and takes the unit of the delivered length', async () => {
    expect(await parseLengthsM('Name,Length (ft),Left\nRiser,2500,1000')).toEqual([304.8]);
  });

  test('unless its column is blank', async () => {
    expect(await parseLengthsM('Name,Remaining,Length (m)\nRiser,,90')).toEqual([90]);
  });
});

test.each([
  ['Mark (m)', '8400'],
  ['Meterstand', '8400'],
  ['mm', '4'],
  ['Width (m)', '0.6'],
  ['Remaining %', '40'],
  ['Remaining', '40%'],
  ['Balance', '£310'],
  ['Prix au m', '1.2'],
  ['€/m', '1.2'],
  ['In', '400'],
  ['In (m)', '400'],
  ['Goods in (m)', '400'],
  ['Zugang (m)', '400'],
  ['Mindestbestand (m)', '50'],
  ['In stock', 'Yes'],
  ['Days left', '45'],
])('does not take %s with the value %s for the length', async (header, value) => {
  expect(await parseLengthsM(`Name;${header};Metres\nRiser;${value};90`)).toEqual([90]);
});

test.each([
  ['subtracts what was used from a full reel', 'Full reel (m);Used (m)', '305;100', [205]],
  ['takes one of two equal lengths', 'Length (m);Length (ft)', '100;328.1', [100]],
  ['repeats a row for its quantity', 'Qty;Length (m)', '2;100', [100, 100]],
  ['ignores a row total', 'Anzahl Ringe;Ringlänge (m);Bestand (m)', '2;100;200', [100, 100]],
  ['takes a quantity that has a length unit', 'Qté;Unité', '12;ML', [12]],
  ['gives the unit column to a length without one', 'Qty;Length;UOM', '2;500;ft', [152.4, 152.4]],
  ['takes the difference of rising marks', 'Métrage début;Métrage fin', '1020;3120', [2100]],
  ['prefers marks to a delivered length', 'Delivered (m);Inner;Outer', '2000;10;810', [800]],
])('%s', async (_, headers, values, expectedLengths) => {
  expect(await parseLengthsM(`Name;${headers}\nRiser;${values}`)).toEqual(expectedLengths);
});

describe('asks', () => {
  test.each([
    ['Jan (m);Feb (m)', '400;90', ['Jan (m)', 'Feb (m)']],
    ['Länge;Bestand 2026', '400;90.5', ['Länge', 'Bestand 2026']],
    ['Length;Stock', '100;3', ['Stock × Length', 'Stock']],
    ['Length;Qty left', '100;3', ['Qty left × Length', 'Qty left']],
    ['Length;Qty', '500;350', ['Qty × Length', 'Qty']],
    ['Length;Used', '400;90', ['Length − Used', 'Length']],
    ['Length;Cut 1;Cut 2', '400;90;20', ['Length']],
    ['Reels;Total (m)', '3;915', ['Reels × Total (m)', 'Total (m) ÷ Reels']],
    ['Full length;% left', '400;25', ['Full length']],
    ['Full length;Tally', '400;90', ['Full length', 'Tally']],
    ['Length;Inner;Outer', '2000;10;810', ['Length', 'Inner … Outer']],
    ['Start (m);End (m)', '400;90', ['Start (m)', 'End (m)', 'Start (m) … End (m)']],
    ['Qty', '200', ['Qty']],
  ])('about %s with the values %s', async (headers, values, expectedLabels) => {
    expect(await listOptionLabels(`Name;${headers}\nRiser;${values}`)).toEqual(expectedLabels);
  });

  test('with a sample of each option', async () => {
    const layout = await readLayout('Name;Length;Stock\nRiser;100;3\nTrunk;50;12');
    expect(layout.lengthOptions.map((source) => formatSourceSample(source, layout))).toEqual([
      '3 × 100 · 12 × 50',
      '3 · 12',
    ]);
  });
});
