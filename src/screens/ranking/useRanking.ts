import { useState } from 'react';
import type { Exercise } from '@/domain/records';
import { groupsOf } from '@/domain/roster/groups';
import {
  measuresOf,
  rank,
  type Measure,
  type RankBy,
  type Ranked,
  type Unranked,
} from '@/domain/strength/ranking';
import { CURRENT_WEEKS } from '@/domain/strength/recent';
import { readContenders } from '@/state/strength/ranking';
import { useLogbook } from '@/state/useLogbook';
import { useSettings } from '@/state/useSettings';

/** No group has an empty name. */
export const EVERYONE = '';

interface Choices {
  measure: Measure;
  by: RankBy;
  group: string;
  weeks: number;
}

export interface Ranking extends Choices {
  choose: (change: Partial<Choices>) => void;
  measures: Measure[];
  groups: string[];
  hasOlder: boolean;
  ranked: Ranked[];
  unranked: Unranked[];
  formatScore: (score: number) => string;
  scoreUnit: string;
}

export function useRanking(exercise: Exercise): Ranking {
  const { massUnit } = useSettings();
  const [wanted, setWanted] = useState<Partial<Choices>>({});
  const { by = 'absolute', weeks = CURRENT_WEEKS } = wanted;
  const measures = measuresOf(exercise);
  const measure = measures.find((one) => one === wanted.measure) ?? measures[0];
  const { contenders, hasOlder } = useLogbook((logbook) =>
    readContenders(logbook, exercise.id, weeks, measure),
  );

  const groups = groupsOf(contenders.map(({ athlete }) => athlete)).map(({ name }) => name);
  const group = groups.find((name) => name === wanted.group) ?? EVERYONE;
  const members = contenders.filter(
    ({ athlete }) => group === EVERYONE || athlete.groups.includes(group),
  );
  const unit = measure === 'power' ? 'W' : massUnit;

  return {
    ...rank(members, by, massUnit, measure),
    measure,
    by,
    group,
    weeks,
    choose: (change) => setWanted({ ...wanted, ...change }),
    measures,
    groups,
    hasOlder,
    formatScore: (score) =>
      by === 'absolute'
        ? String(Math.round(score * 2) / 2)
        : score.toFixed(measure === 'power' ? 1 : 2),
    scoreUnit: by === 'absolute' ? unit : `${unit}/${massUnit}`,
  };
}
