import type { ReactElement } from 'react';
import { min } from 'simple-statistics';
import { describeChart } from './estimateWords';
import { ProfileChart, type ProfileFit } from '@/components/charts/ProfileChart';
import { Panel } from '@/components/ui';
import { velocityAt } from '@/domain/strength/line';
import type { Estimate } from '@/domain/strength/oneRepMax';
import type { Profile } from '@/state/strength/profile';
import { useSettings } from '@/state/useSettings';

function fitOf({ line, kg, range }: Estimate): ProfileFit {
  const onLine = (loadKg: number): ProfileFit['lightest'] => ({
    loadKg,
    velocityMs: velocityAt(line, loadKg),
  });
  const lightestKg = min(line.points.map(({ loadKg }) => loadKg));
  return { lightest: onLine(lightestKg), heaviest: onLine(line.heaviestKg), kg, range };
}

export function ProfilePlot({
  profile,
  mvtMs,
}: {
  profile: Profile;
  mvtMs: number;
}): ReactElement | null {
  const { massUnit } = useSettings();
  const { sessions, estimate } = profile;
  const points = sessions.flatMap((session) => (session.on ? session.points : []));
  if (points.length === 0) return null;
  return (
    <Panel>
      <ProfileChart
        points={points}
        fit={typeof estimate === 'string' ? null : fitOf(estimate)}
        mvtMs={mvtMs}
        unit={massUnit}
        summary={describeChart(estimate, mvtMs, massUnit)}
      />
    </Panel>
  );
}
