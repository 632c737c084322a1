import { router } from 'expo-router';
import ChartScatter from 'lucide-react-native/icons/chart-scatter';
import type { ReactElement } from 'react';
import { Blank, Button } from '@/components/ui';
import { useLogbook } from '@/state/useLogbook';

export function NoSets({ athleteId }: { athleteId: string }): ReactElement {
  const archived = useLogbook(({ athletes }) => athletes.get(athleteId)?.archived);
  return (
    <Blank
      icon={ChartScatter}
      title="No sets to estimate from"
      message="An estimate needs at least two different loads. Three to five, from light to heavy and each lifted as fast as possible, give the best one."
    >
      {!archived && (
        <Button
          label="Start session"
          onPress={() => router.navigate(`/session-setup?athleteIds=${athleteId}`)}
        />
      )}
    </Blank>
  );
}
