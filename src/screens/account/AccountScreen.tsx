import CircleUser from 'lucide-react-native/icons/circle-user';
import type { ReactElement } from 'react';
import { ChoicePage } from './ChoicePage';
import { SignInPage } from './SignInPage';
import { SignedInPage } from './SignedInPage';
import { Blank, Page } from '@/components/ui';
import { MissingScreen } from '@/screens/shell/MissingScreen';
import { useAccount, useHasAccounts } from '@/state/account/useAccount';

export function AccountScreen(): ReactElement {
  const { stage, user } = useAccount();
  if (!useHasAccounts()) return <MissingScreen />;
  if (stage === 'restoring') {
    return (
      <Page title="Account">
        <Blank
          icon={CircleUser}
          title="Checking your account"
          message="This takes longer on a poor connection. You can train meanwhile."
        />
      </Page>
    );
  }
  if (!user) return <SignInPage />;
  if (stage === 'choosing') return <ChoicePage email={user.email} />;
  return <SignedInPage email={user.email} />;
}
