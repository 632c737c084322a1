import type { Logbook } from './api';
import { SHELF } from './store/layout';
import type { Store } from './store/store';
import { settingsSchema, type Settings } from '@/domain/records';

const SETTINGS = 'settings';

export function createPreferences({ values }: Store): Pick<Logbook, 'settings' | 'memo'> {
  const defaults = settingsSchema.parse({});
  const get = (): Settings => values.read(SHELF.phone, SETTINGS, settingsSchema) ?? defaults;
  return {
    settings: {
      get,
      update: (change) =>
        values.write(SHELF.phone, SETTINGS, settingsSchema.parse({ ...get(), ...change })),
    },
    memo: (name, schema) => ({
      get: () => values.read(SHELF.phone, `memo/${name}`, schema),
      set: (value) => values.write(SHELF.phone, `memo/${name}`, value),
    }),
  };
}
