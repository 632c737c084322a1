import { readProgress } from '@/state/strength/progress';
import { loadSampleSquad } from '..';
import { createMemoryLogbook } from '../../storage/memoryLogbook';
import { ATHLETES } from '../squad';

const NOW = new Date(2026, 5, 30, 8);
const logbook = createMemoryLogbook();
const load = () => loadSampleSquad(logbook, { now: NOW, squad: ATHLETES.slice(-1) });

beforeAll(() => Promise.all([load(), load()]));

it('adds nothing twice, even when it is loaded twice at once', () => {
  expect(logbook.athletes.list()).toHaveLength(1);
  expect(logbook.exercises.list()).toHaveLength(2);
  expect([...logbook.sessions.scan()]).toHaveLength(24);
});

it('trains up to today but not into the future, and keeps samples for the curves', () => {
  const { session, sets } = logbook.sessions.scan().next().value!;
  expect(new Date(session.startedAt).toDateString()).toBe(NOW.toDateString());
  expect(Date.parse(session.endedAt!)).toBeLessThan(NOW.getTime());
  expect(logbook.reps.trace(logbook.sets.get(sets[0]!.id)!.reps[0]!.id)).not.toBeNull();
});

it('gives every week a 1RM estimate, and they rise', () => {
  const { session } = logbook.sessions.scan().next().value!;
  const { oneRepMax } = readProgress(logbook, session);
  expect(oneRepMax).toHaveLength(12);
  expect(oneRepMax[11]!.value).toBeGreaterThan(oneRepMax[0]!.value * 1.05);
});
