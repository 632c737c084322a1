import type { Logbook } from './api';
import { createReps, createSets } from './corrections';
import { finishErasing } from './erase';
import { createPreferences } from './preferences';
import { createRecording } from './recording';
import { createAthletes, createExercises } from './roster';
import { createSessions } from './sessions';
import { createStore, type StoreOptions } from './store/store';
import { sweepInBackground } from './sweeper';
import { createSync } from './sync/engine';

export function createLogbook(options: StoreOptions): Logbook {
  const store = createStore(options);
  finishErasing(store);
  sweepInBackground(store);
  const { changes, disk, damage } = store;
  return {
    subscribe: changes.subscribe,
    revision: changes.revision,
    health: () => ({
      unsavedWrites: disk.unsavedWrites(),
      damagedRecords: damage.newTo('user').length,
    }),
    retryUnsaved: disk.retry,
    acknowledgeDamage: () => damage.seenBy('user'),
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
