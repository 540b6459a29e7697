import { parseContent, parseLengthsM } from '@test/spreadsheets';

describe('units', () => {
  test("converts from the header's unit", async () => {
    expect((await parseContent('Name,Length (ft)\nRiser,1000')).rows[0].measurement.lengthMm).toBe(
      304_800,
    );
  });

  test("prefers the cell's unit to the header's", async () => {
    expect((await parseContent('Name,Length (ft)\nRiser,50 m')).rows[0].measurement.lengthMm).toBe(
      50_000,
    );
  });

  test.each(['Unit', 'UOM', 'Unité', 'ME', 'Measure'])(
    'reads a unit column headed %s',
    async (header) => {
      const content = `Name,Length,${header}\nRiser,500,Feet\nTrunk,40,lfd. m`;
      expect(await parseLengthsM(content)).toEqual([152.4, 40]);
    },
  );

  test('reads the unit in a title', async () => {
    expect(await parseLengthsM('All lengths in feet\nName,Length\nRiser,500')).toEqual([152.4]);
  });

  test('reports that it assumed a unit', async () => {
    expect(await parseContent('Name,Length\nRiser,1000', { assumedUnit: 'ft' })).toMatchObject({
      rows: [{ measurement: { lengthMm: 304_800 } }],
      isUnitAssumed: true,
    });
  });
});

describe('bad rows', () => {
  test.each([
    ['Riser,lots,', { code: 'notNumber', field: 'length', text: 'lots' }],
    [`${'x'.repeat(61)},5,`, { code: 'tooLong', field: 'name', limit: 60 }],
    ['Riser,40/100,', { code: 'twoNumbers' }],
    ['Riser,212,5,Van 4', { code: 'extraCells' }],
    ['Riser,212,5,', { code: 'extraCells' }],
    ['Van 4 total,900,', { code: 'possibleTotal' }],
    ['Total,900,Van 4', { code: 'possibleTotal' }],
  ])('reports %s and keeps the next row', async (row, problem) => {
    expect(await parseContent(`Name,Length (m),Location\n${row}\nTrunk,6,Store`)).toMatchObject({
      problems: [{ line: 2, ...problem }],
      rows: [{ name: 'Trunk' }],
    });
  });
});

test.each([
  ['Length,Unit', '40,kg', 'unknownUnit'],
  ['Reels,Length', '2.5,100', 'invalidCount'],
  ['Reels,Length', '501,100', 'invalidCount'],
  ['Delivered,Used', '100,120', 'usedTooLong'],
  ['Inner mark,Outer mark', '9800,0150', 'markRollover'],
  ['Size,Length', '2-Dec,100', 'date'],
])('reports %s with the values %s', async (headers, values, code) => {
  const { problems } = await parseContent(`Name,${headers}\nRiser,${values}`);
  expect(problems).toMatchObject([{ line: 2, code }]);
});

describe('counts', () => {
  test('a row with 0 reels is left out', async () => {
    const stock = await parseContent('Name,Reels,Length (m)\nRiser,0,100');
    expect(stock).toMatchObject({ rows: [], problems: [], zeroCountRowCount: 1 });
  });

  test('a total length is divided among the reels', async () => {
    const columns = { name: 0, count: 1, totalLength: 2 };
    expect(await parseLengthsM('Name,Reels,Total (m)\nRiser,2,610', { columns })).toEqual([
      305, 305,
    ]);
  });

  test('the row that passes 20,000 reels is reported', async () => {
    const { problems } = await parseContent(`Name,Reels,Length\n${'Riser,500,5\n'.repeat(41)}`);
    expect(problems).toMatchObject([{ line: 42, code: 'tooManyReels' }]);
  });
});

describe('marks', () => {
  async function parseMeasurement(content) {
    return (await parseContent(content)).rows[0].measurement;
  }

  test('give the length and are kept', async () => {
    expect(
      await parseMeasurement('Name,Inner mark (ft),Outer mark (ft)\nRiser,0040,1040'),
    ).toMatchObject({
      lengthMm: 304_800,
      jacketMark: { value: 1040, unit: 'ft', direction: 'descending' },
      innerMark: { value: 40, unit: 'ft' },
    });
  });

  test('take their direction from the length when the counter restarted', async () => {
    const { jacketMark } = await parseMeasurement('Name,Inner,Outer,Left (m)\nRiser,9800,0150,350');
    expect(jacketMark).toMatchObject({ value: 150, direction: 'descending' });
  });

  test('are dropped when they contradict what is left', async () => {
    const measurement = await parseMeasurement('Name,Inner,Outer,Left (m)\nRiser,0,500,120');
    expect(measurement).toMatchObject({ lengthMm: 120_000, jacketMark: null });
  });
});

describe('details', () => {
  test('join type, cores and size, and read the colour and the note', async () => {
    const { rows } = await parseContent(
      'Typ;Adern;Querschnitt;Farbe;Notiz;Länge\nNYY-J;5;2,5;sw;Nass;40',
    );
    expect(rows).toMatchObject([{ cableType: 'NYY-J 5x2,5', color: 'black', note: 'Nass' }]);
  });

  test('join a size to the name when there is no type', async () => {
    expect((await parseContent('Name,Size,Length\nXHHW,8,40')).rows[0].cableType).toBe('XHHW 8');
  });

  test('keep a row whose note is too long', async () => {
    const { rows } = await parseContent(`Name,Note,Length\nRiser,${'x'.repeat(121)},40`);
    expect(rows).toMatchObject([{ note: `${'x'.repeat(119)}…`, isNoteShortened: true }]);
  });

  test('list the unread columns that have values', async () => {
    const { unusedColumns } = await parseContent('Name,Supplier,Price,Length\nRiser,Acme,,40');
    expect(unusedColumns).toEqual([{ header: 'Supplier', index: 1 }]);
  });
});

describe('total rows', () => {
  test.each([
    'Total,,',
    'Cat6 total,,',
    'Sous-total,Yard,',
    ',Summe Yard,',
    'Gesamtergebnis,,',
    ',,',
  ])('leaves out %s before the sum', async (label) => {
    const stock = await parseContent(
      `Cable,Location,Metres\nCat6,Yard,100\nCat6,Yard,50\n${label}150`,
    );
    expect(stock).toMatchObject({ totalRowCount: 1, problems: [] });
  });

  test('keeps a reel whose name starts with Total', async () => {
    const { rows } = await parseContent('Name,Ref,Length (m)\nTotal station feed,T-1,40');
    expect(rows).toMatchObject([{ name: 'Total station feed' }]);
  });

  test('keeps such a reel without a reference when it is too short for a sum', async () => {
    const content = 'Name,Cable,Length (m)\nRiser,Cat6,100\nTotal station feed,Cat6,40';
    expect(await parseLengthsM(content)).toEqual([100, 40]);
  });

  test('does not ask about the decimal mark of a total', async () => {
    const stock = await parseContent('Name;Length (m)\nRiser;600\nTrunk;650\nGesamt;1.250');
    expect(stock).toMatchObject({ ambiguousCell: null, totalRowCount: 1 });
  });
});
