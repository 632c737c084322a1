import { router } from 'expo-router';
import CircleUser from 'lucide-react-native/icons/circle-user';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { SyncRawRow } from './SyncRawRow';
import type { SyncWords } from './syncWords';
import { useSyncWords } from './useSyncWords';
import { Button, ItemRow, RowGroup, type Glyph } from '@/components/ui';
import { countOf } from '@/domain/format';
import { useAccount, useAccountActions, useHasAccounts } from '@/state/account/useAccount';

const STATUS_ICONS: Record<SyncWords['title'], Glyph> = {
  Synced: CloudCheck,
  Syncing: RefreshCw,
  Pending: CloudUpload,
  Offline: CloudOff,
  'Sync failed': CloudAlert,
  Deleting: CloudOff,
};

const WHY_SIGN_IN = {
  never: 'Optional. Back up your data and sync it across phones.',
  expired: 'You were signed out, so nothing is syncing.',
  deleted: 'Your account was deleted. Nothing is syncing.',
};

const openAccount = (): void => router.navigate('/account');

/** The account and sync rows of Settings. */
export function AccountSection(): ReactElement | null {
  const { stage, user, ended, outcome } = useAccount();
  if (!useHasAccounts()) return null;
  const unreadable = typeof outcome === 'object' ? (outcome?.unreadable ?? 0) : 0;
  return (
    <RowGroup label="Account">
      <ItemRow
        icon={CircleUser}
        title={stage === 'signedOut' ? 'Sign in' : 'Your account'}
        detail={stage === 'signedOut' ? WHY_SIGN_IN[ended ?? 'never'] : user?.email}
        onPress={openAccount}
      />
      {stage === 'choosing' && (
        <ItemRow
          danger
          icon={CloudAlert}
          title="Sync is paused"
          detail="Choose what happens to the other account’s data."
          onPress={openAccount}
        />
      )}
      {stage === 'signedIn' && <StatusRow />}
      {unreadable > 0 && (
        <ItemRow
          danger
          icon={CloudAlert}
          title={`${countOf(unreadable, 'record')} could not be read`}
          detail="Left untouched in the cloud. Updating the app may help."
        />
      )}
      {stage === 'signedIn' && <SyncRawRow />}
    </RowGroup>
  );
}

function StatusRow(): ReactElement {
  const { syncNow } = useAccountActions();
  const { syncing } = useAccount();
  const { title, detail, failed } = useSyncWords();
  return (
    <ItemRow
      testID="sync status"
      icon={STATUS_ICONS[title]}
      danger={failed}
      title={title}
      detail={detail}
      trailing={
        failed && <Button small kind="soft" label="Retry" busy={syncing} onPress={syncNow} />
      }
    />
  );
}
