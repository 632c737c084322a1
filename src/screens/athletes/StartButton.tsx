import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';

interface StartButtonProps {
  /** Chosen in advance. With none, Session setup asks. */
  athletes: readonly { id: string }[];
  group?: string;
}

export function StartButton({ athletes, group }: StartButtonProps): ReactElement {
  const athleteIds = athletes.map(({ id }) => id).join(',');
  return (
    <Button
      icon={Play}
      label={group ? `Start session with ${group}` : 'Start session'}
      onPress={() =>
        router.navigate({ pathname: '/session-setup', params: athleteIds ? { athleteIds } : {} })
      }
    />
  );
}
