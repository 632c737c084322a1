import fc from 'fast-check';
import { unparse } from 'papaparse';
import { athleteSchema } from '../records';
import { decodeList, readRoster, type BareUnit } from '../roster/import';

const read = (text: string, setting: { ownUnit?: 'kg' | 'lb'; bareUnit?: BareUnit } = {}) =>
  readRoster(text, { thisYear: 2027, ownUnit: 'kg', ...setting });

const facts = (...given: Parameters<typeof read>) =>
  read(...given).athletes.map(({ profile: { name, bodyMassKg, birthYear } }) => [
    name,
    bodyMassKg && Number(bodyMassKg.toFixed(1)),
    birthYear,
  ]);

const names = (text: string) => facts(text).map(([name]) => name);

describe('a list reads the same', () => {
  test.each(
    Object.entries({
      commas: 'Name,Body mass (kg),Birth year\nZoë Sample,82.5,1998\n',
      'semicolons and decimal commas': 'Name;Gewicht;Jahrgang\r\nZoë Sample;82,5;1998\r\n',
      'tabs and any header order or case': 'YOB\tWEIGHT_KG\tathlete\n1998\t82,5\tZoë Sample',
      'the headings of the records': 'name,bodyMassKg,birthYear\rZoë Sample,82.5,1998',
      'a quoted decimal comma': 'Name, Weight, Born\n"Zoë Sample","82,5", "1998"',
      'first and last name apart': 'Last name,First name,Mass,DOB\nSample,Zoë,82.5,03/04/1998',
      'a surname under Name': 'Name;Vorname;Körpergewicht;Geburtsdatum\nSample;Zoë;82,5;3.4.1998',
      'a first name under Nombre': 'Nombre;Apellidos;Peso;Año de nacimiento\nZoë;Sample;82,5;1998',
      'French headings': 'Nom;Prénom;Poids (en kg);Né(e) le\nSample;Zoë;82,5;3 avril 1998',
      'a whole name beside its parts': 'Full name,First name,kg,Year\nZoë Sample,Zoë,82.5,1998',
      'a heading that says Last, First': '"Name (Last, First)",BW,DOB\n"Sample, Zoë",82.5,4/3/98',
      'pounds in the header': 'Player,Weight (lbs),Birthday\nZoë Sample,181.9,3-Apr-98',
      'pounds in the cell': 'Name,Weight (kg),Born\nZoë Sample,181.9 lb,1998-04-03T00:00:00Z',
      'pounds in a column': 'Name,Weight,Unit,Born\nZoë Sample,181.9,LB,19980403',
      'pounds under the header': 'Name,Weight,Born\n,(lb),\nZoë Sample,181.9,"1,998"',
      'both units': 'Name,Weight (lb),Weight (kg),Born\nZoë Sample,180,8.25E+01,1998.0',
      'a title and empty rows':
        'Athletes\nSpring, 2026\n\nName;Mass;Born\n;;\nZoë Sample;82,5;1998',
      'a byte-order mark and sep=': '\ufeffsep=;\r\nName;Mass;Born\r\nZoë Sample;82,5;1998',
      'stray spaces':
        'Name ,Body\u00a0mass, Born\n Zoe\u0308\u00a0 Sample\u200b,82.5\u00a0kg ,1998',
      'extra columns': '#,Name,Role,Squat weight,Weight,Born\n7,Zoë Sample,Player,140,82.5,1998',
      'totals and a footer':
        'Name,Mass,Born\nZoë Sample,82.5,1998\nSquad average,82.5,\nForwards,,\nPage 1 of 1',
      'a Markdown table': '| Name | Mass | Born |\n|---|--:|---|\n| Zoë Sample | 82.5 | 1998 |',
      'no header': '1\tZoë Sample\t82.5 kg\t1998',
    }),
  )('with %s', (_, text) => {
    expect(facts(text)).toEqual([['Zoë Sample', 82.5, 1998]]);
    expect(read(text).problems).toEqual([]);
  });
});

test('a bare list of names loses its title and list marks, and keeps its commas', () => {
  expect(names('U18 squad\n1. Ann Sample\n• Bo Sample\n\nSample, Cy\nNa')).toEqual([
    'Ann Sample',
    'Bo Sample',
    'Sample, Cy',
    'Na',
  ]);
  expect(names('Name\nSample, Ann\nBo Sample, Jr.')).toEqual(['Sample, Ann', 'Bo Sample, Jr.']);
});

test('a missing body mass stays missing, and neither an age nor a class year is a birth year', () => {
  expect(facts('Name,Weight,Age,Year\nAnn,,17,2028\nBo,n/a,16,2029\nCy')).toEqual([
    ['Ann', null, null],
    ['Bo', null, null],
    ['Cy', null, null],
  ]);
});

test('groups and notes are read, and what was left out is named', () => {
  const reading = read(
    'Club list\nName,Team,Notes,Email\nAnn,"U18; Sprint","Knee\nHip",x\nTotal: 1',
  );
  expect(reading.athletes).toMatchObject([
    { row: 3, profile: { groups: ['U18', 'Sprint'], notes: 'Knee\nHip' } },
  ]);
  expect(reading.leftOut).toEqual(['Column “Email”', 'Row 1, “Club list”', 'Row 4, “Total: 1”']);
});

test('a second header takes over, but a surname that is a heading does not', () => {
  expect(facts('Name,Weight (kg)\nAnn,60\n\nName,Weight (lb)\nBo,220.5')).toEqual([
    ['Ann', 60, null],
    ['Bo', 100, null],
  ]);
  expect(names('Surname,First name\nPlayer,Sample')).toEqual(['Sample Player']);
});

describe('numbers without a unit', () => {
  const POUNDS = 'Name,Weight\nAnn,135\nBo,220.5';

  test('are in the user’s unit when they suit it', () => {
    expect(facts(POUNDS, { ownUnit: 'lb' })[1]).toEqual(['Bo', 100, null]);
  });

  test.each([
    [POUNDS, 'kg', '135'],
    ['Name,Weight\nAnn,60\nBo,95', 'lb', '60'],
    ['Ann,23\nBo,45', 'kg', '23'],
  ] as const)('are asked about, not guessed, in %j for a user of %s', (text, ownUnit, example) => {
    expect(read(text, { ownUnit })).toMatchObject({
      athletes: [],
      bareMasses: { example, unit: null },
    });
  });

  test('follow the answer', () => {
    expect(facts(POUNDS, { bareUnit: 'lb' })[1]).toEqual(['Bo', 100, null]);
    expect(facts(POUNDS, { bareUnit: 'none' })[1]).toEqual(['Bo', null, null]);
  });
});

test.each([
  [',80,1998', /name is missing/],
  [`${'x'.repeat(61)},80,1998`, /at most 60 characters/],
  ['Micha? Sample,80,1998', /lost letter/],
  ['Bo 80 1998', /more than a name/],
  ['Bo;80;1998', /more than a name/],
  ['Bo,heavy,1998', /“heavy” is not a number/],
  ['Bo,800,1998', /“800” is not between 20 kg and 250 kg/],
  ['Bo,80,5,1998', /more cells than the header/],
  ['Bo,80,55,', /more cells than the header/],
  ['Bo,80,2031', /not between 1900 and 2027/],
  ['Bo,80,03/04/05', /four digits/],
  ['Bo,80,1998-1999', /not clear/],
  ['Bo,80,35888', /format the column as dates/],
])('the bad row %j is named with its cause, and the others are read', (row, cause) => {
  const text = `Name,Mass (kg),Born\nAnn,60,2001\n\n${row}\nCy,70,2002`;
  expect(names(text)).toEqual(['Ann', 'Cy']);
  expect(read(text).problems).toEqual([
    { where: expect.stringMatching(/^Row 4/), message: expect.stringMatching(cause) },
  ]);
});

test.each([
  ['Windows-1252', decodeList(Buffer.from('Name\nZoë Sample', 'latin1')), /CSV UTF-8/],
  ['UTF-16', decodeList(Buffer.from('Name\nAnn', 'utf16le')), /CSV UTF-8/],
  ['accents garbled earlier', 'Name\nZoÃ« Sample', /CSV UTF-8/],
  ['over 5 MB', 'x'.repeat(5_000_001), /over 5 MB/],
  ['over 10,000 rows', `Name\n${'Ann\n'.repeat(10_001)}`, /over 10,000 rows/],
  ['an open quote', 'Name,Mass\nAnn,60\n"Bo,70\nCy,80', /Row 3 has a quotation mark/],
  ['two body masses', 'Name,Weight,Mass (kg)\nAnn,60,61', /“Mass \(kg\)” and “Weight”/],
  ['two columns of words and no header', 'Ann\tSample\nBo\tSample', /No heading/],
  ['whole rows in quotes', '"Name,Mass"\n"Ann,60"', /all in one cell/],
  ['a header alone', 'Name,Mass\n', /no athletes/],
  ['nothing', ' \n', /no athletes/],
])('a list with %s is refused with the remedy', (_, text, remedy) => {
  expect(read(text)).toMatchObject({ athletes: [], refusal: expect.stringMatching(remedy) });
});

test('10,000 rows are read, however many empty ones follow', () => {
  expect(
    read(`Name,Mass\n${'Ann,60\n'.repeat(10_000)}${',\n'.repeat(100_000)}`).athletes,
  ).toHaveLength(10_000);
});

test('whatever the cells hold, each athlete that is read can be stored', () => {
  const storable = athleteSchema.pick({
    name: true,
    bodyMassKg: true,
    birthYear: true,
    groups: true,
    notes: true,
  });
  const cell = fc.oneof(fc.constant(''), fc.nat(2100).map(String), fc.string({ unit: 'grapheme' }));
  fc.assert(
    fc.property(fc.array(fc.array(cell, { maxLength: 5 })), (rows) => {
      const { athletes } = read(`Name,Mass (kg),Born,Team\n${unparse(rows)}`);
      expect(athletes.filter(({ profile }) => !storable.safeParse(profile).success)).toEqual([]);
    }),
    { seed: 7, numRuns: 200 },
  );
});
