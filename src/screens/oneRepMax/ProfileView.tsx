import { useState, type ReactElement } from 'react';
import { EstimateCard } from './EstimateCard';
import { LoadTable } from './LoadTable';
import { NoSets } from './NoSets';
import { ProfilePlot } from './ProfilePlot';
import { SessionSwitches } from './SessionSwitches';
import type { Exercise } from '@/domain/records';
import { FIRST_PICKS, readProfile } from '@/state/strength/profile';
import { useLogbook } from '@/state/useLogbook';

const MORE_SESSIONS = 10;

/** One athlete's load–velocity profile in one exercise. */
export function ProfileView({
  athleteId,
  exercise,
}: {
  athleteId: string;
  exercise: Exercise;
}): ReactElement {
  const [picks, setPicks] = useState(FIRST_PICKS);
  const profile = useLogbook((logbook) =>
    readProfile(logbook, { athleteId, exerciseId: exercise.id }, picks),
  );
  if (profile.sessions.length === 0) return <NoSets athleteId={athleteId} />;
  return (
    <>
      <EstimateCard profile={profile} exercise={exercise} />
      <ProfilePlot profile={profile} mvtMs={exercise.mvtMs} />
      <SessionSwitches
        profile={profile}
        onSwitch={(id, on) => setPicks({ ...picks, switched: { ...picks.switched, [id]: on } })}
        onListMore={() => setPicks({ ...picks, listed: profile.sessions.length + MORE_SESSIONS })}
      />
      <LoadTable profile={profile} />
    </>
  );
}
