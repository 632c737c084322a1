import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { AccountScreen } from './AccountScreen';
import { DeletePage } from './DeletePage';
import { useEraseStep } from './useStep';
import { Blank, Button, Page } from '@/components/ui';
import { useAccount } from '@/state/account/useAccount';
import { useLogbook } from '@/state/useLogbook';

export function DeleteAccountScreen(): ReactElement {
  const { stage, user, ended } = useAccount();
  if (ended === 'deleted') return <DeletedPage />;
  return user && stage === 'signedIn' ? <DeletePage email={user.email} /> : <AccountScreen />;
}

function DeletedPage(): ReactElement {
  const holdsData = useLogbook(
    ({ athletes, exercises }) => athletes.list().length + exercises.list().length > 0,
  );
  const erasing = useEraseStep('There is no copy in the cloud, so this cannot be undone.');
  const here = holdsData
    ? 'Your athletes and sessions are still on this phone, and would upload to a new account.'
    : 'This phone holds no athletes or sessions.';
  return (
    <Page title="Delete account">
      <Blank icon={CloudOff} title="Account deleted" message={`Your cloud data is gone. ${here}`}>
        <Button
          label="Done"
          disabled={erasing.busy}
          onPress={() => router.dismissTo('/settings')}
        />
        {holdsData && (
          <Button
            kind="softDanger"
            label="Erase this phone’s data too"
            busy={erasing.busy}
            onPress={erasing.take}
          />
        )}
      </Blank>
    </Page>
  );
}
