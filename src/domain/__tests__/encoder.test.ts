import { encoderIdsSchema } from '../encoder';

const read = (text: string) => encoderIdsSchema.shape.serviceUuid.safeParse(text);

it.each([
  '0000ffe0-0000-1000-8000-00805f9b34fb',
  ' {0000FFE0-0000-1000-8000-00805F9B34FB}\n',
  '0000ffe0–0000–1000–8000–00805f9b34fb',
  '0000ffe000001000800000805f9b34fb',
  '0000FFE0',
  '0xFFE0',
  'ffe0',
])('reads %j as the same UUID', (text) => {
  expect(read(text).data).toBe('0000ffe0-0000-1000-8000-00805f9b34fb');
});

it.each(['', 'ffe', 'ffeO', '0000ffe0-0000-1000-8000-00805f9b34f'])('refuses %j', (text) => {
  expect(read(text).error.issues[0].message).toMatch(/4, 8 or 32 digits/);
});
