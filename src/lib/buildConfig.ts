import { encoderIdsSchema, type EncoderIds } from '@/domain/encoder';

interface BuildConfig {
  encoderIds: EncoderIds | null;
  sentryDsn: string | null;
}

function encoderIdsOf(serviceUuid = '', framesUuid = ''): EncoderIds | null {
  if (!serviceUuid && !framesUuid) return null;
  const ids = encoderIdsSchema.safeParse({ serviceUuid, framesUuid });
  if (ids.success) return ids.data;
  throw new Error(
    'EXPO_PUBLIC_ENCODER_SERVICE and EXPO_PUBLIC_ENCODER_CHARACTERISTIC must both be UUIDs, or both be empty.',
  );
}

/** The settings that Expo writes into the bundle. .env.example describes them. */
export function readBuildConfig(): BuildConfig {
  return {
    encoderIds: encoderIdsOf(
      process.env.EXPO_PUBLIC_ENCODER_SERVICE,
      process.env.EXPO_PUBLIC_ENCODER_CHARACTERISTIC,
    ),
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN || null,
  };
}
