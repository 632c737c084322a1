import { readBests } from './bests';
import { readPeriod } from './period';
import type { Subject } from './subject';
import type { Logbook } from '@/data/api';
import type { Bests } from '@/domain/strength/bests';
import { CURRENT_WEEKS } from '@/domain/strength/recent';
import {
  oneRepMaxTrend,
  velocityTrends,
  type Dated,
  type LoadTrend,
} from '@/domain/strength/trends';

export interface Progress {
  oneRepMax: Dated[];
  velocities: LoadTrend[];
  bests: Bests;
  hasOlder: boolean;
}

/** The trends of an athlete's last weeks in an exercise, and their records of all time. */
export function readProgress(logbook: Logbook, subject: Subject, weeks = CURRENT_WEEKS): Progress {
  const exercise = logbook.exercises.get(subject.exerciseId);
  const { from, hasOlder } = readPeriod(logbook, subject, weeks);
  const sessions = [...logbook.sessions.scan({ ...subject, from })];
  return {
    oneRepMax: exercise ? oneRepMaxTrend(sessions, exercise.mvtMs) : [],
    velocities: exercise ? velocityTrends(sessions, exercise.headline) : [],
    bests: readBests(logbook, subject),
    hasOlder,
  };
}
