import fc from 'fast-check';
import {
  bodyMassField,
  loadField,
  loadText,
  nameField,
  numberField,
  optionalField,
} from '../fields';
import { formatDay, formatSeconds } from '../format';
import { searchByName } from '../search';
import { formatMass } from '../units';

const messageOf = (field, text) => field.safeParse(text).error?.issues[0].message;

test.each(['62.5', '62,5', ' 62,50 ', '６２．５', '62.5\u00a0', '+62.5'])(
  '%j is a load of 62.5 kg',
  (text) => {
    expect(loadField('kg').parse(text)).toBe(62.5);
  },
);

test.each(['', 'abc', '1e2', '0x10', '-5', '500.5', '6 2', '1,2,3', 'Infinity'])(
  '%j is no load, and the message gives the range',
  (text) => {
    expect(messageOf(loadField('kg'), text)).toBe('Enter a number from 0 to 500 kg.');
  },
);

test('a load between the steps, and a number that could be read in two ways, are refused', () => {
  expect(messageOf(loadField('kg'), '62.3')).toBe('Use steps of 0.5 kg.');
  expect(messageOf(loadField('lb'), '1,000')).toBe('Leave out the thousands separator.');
});

test('any load typed in pounds reads back as it was typed', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 2204 }), (halves) => {
      const kg = loadField('lb').parse(String(halves / 2));
      expect(loadText(kg, 'lb')).toBe(String(halves / 2));
      expect(formatMass(kg, 'lb')).toBe(`${halves / 2} lb`);
      expect(loadField('kg').safeParse(loadText(kg, 'kg')).success).toBe(true);
    }),
    { seed: 1 },
  );
});

test('the bounds in pounds lie inside the stored bounds in kilograms', () => {
  expect(messageOf(bodyMassField('lb'), '44')).toBe('Enter a number from 44.1 to 551.1 lb.');
  expect(bodyMassField('lb').parse('44.1')).toBeGreaterThanOrEqual(20);
  expect(bodyMassField('lb').parse('551.1')).toBeLessThanOrEqual(250);
});

test('an optional field may be empty, but not wrong', () => {
  const reps = optionalField(numberField({ min: 1, max: 100, whole: true }));
  expect(reps.parse('  ')).toBeNull();
  expect(messageOf(reps, '2.5')).toBe('Enter a whole number from 1 to 100.');
});

test('a name loses stray spaces and control characters, and must keep a letter', () => {
  expect(nameField.parse('  Test \u00a0Athlete\u001b\n')).toBe('Test Athlete');
  expect(messageOf(nameField, '   ')).toBe('Enter a name.');
  expect(messageOf(nameField, 'x'.repeat(61))).toBe('Use at most 60 characters.');
});

test('a search ignores case, accents and word order', () => {
  const items = [{ name: 'Développé couché' }, { name: 'Knæbøj' }];
  expect(searchByName(items, 'COUCHE dev')).toEqual([items[0]]);
  expect(searchByName(items, 'knaeboj')).toEqual([items[1]]);
});

test('times and days read as people say them', () => {
  expect([5, 65, 3665].map(formatSeconds)).toEqual(['0:05', '1:05', '1:01:05']);
  const days = ['2026-03-10', '2026-03-09', '2026-03-02', '2025-12-31'];
  expect(days.map((day) => formatDay(`${day}T08:00`, new Date('2026-03-10T20:00')))).toEqual([
    'Today',
    'Yesterday',
    'Mon 2 Mar',
    '31 Dec 2025',
  ]);
});
