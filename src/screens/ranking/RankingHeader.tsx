import type { ReactElement } from 'react';
import { median } from 'simple-statistics';
import { MissingMasses } from './MissingMasses';
import { EVERYONE, type Ranking } from './useRanking';
import { ChoiceStrip, Segmented, Spotlight } from '@/components/ui';
import { countOf } from '@/domain/format';
import type { Exercise } from '@/domain/records';
import type { RankBy } from '@/domain/strength/ranking';
import { useSettings } from '@/state/useSettings';

const MEASURES = { oneRepMax: '1RM', power: 'Peak power' };
const PER_BODY_MASS = { kg: 'Per kilogram', lb: 'Per pound' };

/** The squad's median, and the choices of what and whom to rank. */
export function RankingHeader({
  ranking,
  exercise,
}: {
  ranking: Ranking;
  exercise: Exercise;
}): ReactElement {
  const { massUnit } = useSettings();
  const { ranked, unranked, measure, measures, group, groups, choose } = ranking;
  const massless = unranked.flatMap(({ needs, athlete }) =>
    needs === 'bodyMass' ? athlete.id : [],
  );
  const basis = {
    oneRepMax: `latest estimate${exercise.includeBodyMass ? ' of the external load' : ''}`,
    power: 'recent best',
  }[measure];

  return (
    <>
      {ranked.length > 0 && (
        <Spotlight
          label={`Median ${MEASURES[measure]}`}
          value={ranking.formatScore(median(ranked.map(({ score }) => score)))}
          unit={ranking.scoreUnit}
          detail={`${countOf(ranked.length, 'athlete')}, by their ${basis}`}
        />
      )}
      {measures.length > 1 && (
        <Segmented
          label="Measure"
          options={measures.map((value) => ({ value, label: MEASURES[value] }))}
          value={measure}
          onChange={(value) => choose({ measure: value })}
        />
      )}
      <Segmented<RankBy>
        label="Rank by"
        options={[
          { value: 'absolute', label: 'Absolute' },
          { value: 'relative', label: PER_BODY_MASS[massUnit] },
        ]}
        value={ranking.by}
        onChange={(by) => choose({ by })}
      />
      {groups.length > 0 && (
        <ChoiceStrip
          label="Group"
          choices={[
            { id: EVERYONE, name: 'Everyone' },
            ...groups.map((name) => ({ id: name, name })),
          ]}
          chosenId={group}
          onChoose={(name) => choose({ group: name })}
        />
      )}
      {massless.length > 0 && <MissingMasses athleteIds={massless} />}
    </>
  );
}
