import type { Logbook } from './api';
import { SHELF } from './store/layout';
import type { Store } from './store/store';
import { settingsSchema, type Settings } from '@/domain/records';

const SETTINGS = 'settings';
const DEFAULTS = settingsSchema.parse({});

export const settingsOf = ({ values }: Store): Settings =>
  values.read(SHELF.phone, SETTINGS, settingsSchema) ?? DEFAULTS;

export function createPreferences(store: Store): Pick<Logbook, 'settings' | 'memo'> {
  const { values } = store;
  const get = (): Settings => settingsOf(store);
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
