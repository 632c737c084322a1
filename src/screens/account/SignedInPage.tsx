import { router } from 'expo-router';
import CircleUser from 'lucide-react-native/icons/circle-user';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { SyncRawRow } from './SyncRawRow';
import { useStep } from './useStep';
import { useSyncWords } from './useSyncWords';
import { Button, ItemRow, Page, RowGroup, Spotlight } from '@/components/ui';
import { countOf } from '@/domain/format';
import { useAccount, useAccountActions } from '@/state/account/useAccount';
import { useLogbook } from '@/state/useLogbook';

export function SignedInPage({ email }: { email: string }): ReactElement {
  const { syncNow, signOut } = useAccountActions();
  const { syncing, deletion } = useAccount();
  const { title, detail, failed } = useSyncWords();
  const pending = useLogbook(({ sync }) => sync.pendingCount());
  const unsent =
    pending > 0 ? ` ${countOf(pending, 'change')} will sync when you sign in again.` : '';
  const leaving = useStep(signOut, {
    title: 'Sign out?',
    message: `Your data stays on this phone.${unsent}`,
    yes: 'Sign out',
  });

  return (
    <Page
      title="Account"
      footer={
        <Button
          kind="soft"
          icon={RefreshCw}
          label={failed ? 'Retry' : 'Sync now'}
          busy={syncing}
          onPress={syncNow}
        />
      }
    >
      <Spotlight testID="sync card" label="Backup" value={title} detail={detail} />
      <RowGroup label="Sync">
        <SyncRawRow />
      </RowGroup>
      <RowGroup label="Signed in">
        <ItemRow icon={CircleUser} title="Email" detail={email} />
        <ItemRow
          icon={LogOut}
          title="Sign out"
          trailing={null}
          disabled={deletion !== null}
          onPress={leaving.take}
        />
        <ItemRow
          danger
          icon={Trash}
          title="Delete account"
          onPress={() => router.navigate('/delete-account')}
        />
      </RowGroup>
    </Page>
  );
}
