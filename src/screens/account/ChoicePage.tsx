import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useEraseStep, useStep } from './useStep';
import { Blank, Button, Page } from '@/components/ui';
import { countOf } from '@/domain/format';
import { useAccountActions } from '@/state/account/useAccount';
import { useLogbook } from '@/state/useLogbook';

/** Asks what becomes of the records that another account left on this phone. */
export function ChoicePage({ email }: { email: string }): ReactElement {
  const { adoptRecords, signOut } = useAccountActions();
  const athleteCount = useLogbook(({ athletes }) => athletes.list().length);
  const pending = useLogbook(({ sync }) => sync.pendingCount());

  const adopting = useStep(adoptRecords, {
    title: 'Add the data to this account?',
    message: `Everything on this phone is uploaded to ${email}. The other account is not changed.`,
    yes: 'Add and sync',
  });
  const unsent = pending > 0 ? ` ${countOf(pending, 'change')} never reached it.` : '';
  const erasing = useEraseStep(
    `Whatever is not in the other account’s cloud, raw samples included, is lost for good.${unsent} If that account was deleted, this may be the only copy.`,
  );
  const leaving = useStep(signOut, {
    title: 'Sign out?',
    message: 'The data on this phone stays as it is.',
    yes: 'Sign out',
  });
  const busy = adopting.busy || erasing.busy;

  return (
    <Page title="Account" subtitle={email}>
      <Blank
        icon={Users}
        title="This phone holds another account’s data"
        message={`It has ${countOf(athleteCount, 'athlete')} from an account that was signed in before. Nothing is uploaded or removed until you choose.`}
      >
        <Button
          label="Add it to this account"
          busy={adopting.busy}
          disabled={busy}
          onPress={adopting.take}
        />
        <Button
          kind="softDanger"
          label="Erase it from this phone"
          busy={erasing.busy}
          disabled={busy}
          onPress={erasing.take}
        />
        <Button kind="plain" label="Sign out" disabled={busy} onPress={leaving.take} />
      </Blank>
    </Page>
  );
}
