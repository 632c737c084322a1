import type { Logbook } from './api';
import { createReps, createSets } from './corrections';
import { finishErasing } from './erase';
import { createPreferences } from './preferences';
import { createRecording } from './recording';
import { createAthletes, createExercises } from './roster';
import { createSessions } from './sessions';
import { createStore, type StoreOptions } from './store/store';
import { createSync } from './sync/engine';

export function createLogbook(options: StoreOptions): Logbook {
  const store = createStore(options);
  finishErasing(store);
  const { changes, disk, values } = store;
  return {
    subscribe: changes.subscribe,
    revision: changes.revision,
    health: () => ({ unsavedWrites: disk.unsavedWrites(), damagedRecords: values.damagedCount() }),
    retryUnsaved: disk.retry,
    acknowledgeDamage: values.acknowledgeDamage,
    ...createPreferences(store),
    athletes: createAthletes(store),
    exercises: createExercises(store),
    sessions: createSessions(store),
    sets: createSets(store),
    reps: createReps(store),
    recording: createRecording(store),
    sync: createSync(store),
  };
}
