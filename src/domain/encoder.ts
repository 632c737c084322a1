import { z } from 'zod';

const LOW_BATTERY_PCT = 15;
const LOW_RATE_HZ = 80;

/** Bluetooth's 16- and 32-bit identifiers are short for a UUID with this ending. */
const BLUETOOTH_BASE = '00001000800000805f9b34fb';

/** A UUID as makers print it (short or long, in any case, with or without dashes), made plain. */
const uuidField = z
  .string()
  .transform((text) =>
    text
      .toLowerCase()
      .replace(/[\s{}"'\u2010-\u2015-]/g, '')
      .replace(/^0x/, ''),
  )
  .pipe(
    z
      .string()
      .regex(
        /^([\da-f]{4}|[\da-f]{8}|[\da-f]{32})$/,
        'Enter 4, 8 or 32 digits, using only 0 to 9 and A to F.',
      ),
  )
  .transform((digits) =>
    (digits.length === 32 ? digits : digits.padStart(8, '0') + BLUETOOTH_BASE).replace(
      /^(.{8})(.{4})(.{4})(.{4})/,
      '$1-$2-$3-$4-',
    ),
  );

/** Where an encoder sends its frames. Only its maker knows. */
export const encoderIdsSchema = z.object({ serviceUuid: uuidField, framesUuid: uuidField });

export const deviceSchema = z.object({
  id: z.string(),
  name: z.string(),
  lastConnectedAt: z.iso.datetime().nullable(),
  firmware: z.string().nullable(),
});

export type EncoderIds = z.infer<typeof encoderIdsSchema>;
export type Device = z.infer<typeof deviceSchema>;

export function isBatteryLow(percent: number | null): boolean {
  return percent !== null && percent <= LOW_BATTERY_PCT;
}

/** A rate of 0 has yet to be measured. */
export function isRateLow(rateHz: number): boolean {
  return rateHz > 0 && rateHz < LOW_RATE_HZ;
}
