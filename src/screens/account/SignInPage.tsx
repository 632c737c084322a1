import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MailCheck from 'lucide-react-native/icons/mail-check';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { PASSWORD_RULE, useSignInForm, type Purpose } from './useSignInForm';
import {
  Button,
  FormField,
  ItemRow,
  Notice,
  Page,
  RowGroup,
  Segmented,
  SquareButton,
} from '@/components/ui';

const WORDS: Record<Purpose, { title: string; submit: string }> = {
  signIn: { title: 'Account', submit: 'Sign in' },
  create: { title: 'Account', submit: 'Create account' },
  resetPassword: { title: 'Reset password', submit: 'Send reset link' },
};

const WAYS_IN = [
  { value: 'signIn', label: 'Sign in' },
  { value: 'create', label: 'Create account' },
] as const;

export function SignInPage(): ReactElement {
  const { control, purpose, busy, failure, resetSentTo, choose, focusPassword, submit } =
    useSignInForm();
  const [revealed, setRevealed] = useState(false);
  const resetting = purpose === 'resetPassword';
  const creating = purpose === 'create';

  return (
    <Page
      title={WORDS[purpose].title}
      footer={
        <>
          {failure ? <Notice problem title={failure} /> : null}
          <Button label={WORDS[purpose].submit} busy={busy} onPress={submit} />
        </>
      }
    >
      {!resetting && (
        <Segmented<Purpose> label="Account" options={WAYS_IN} value={purpose} onChange={choose} />
      )}
      {resetSentTo ? (
        <Notice
          icon={MailCheck}
          title="Check your email"
          message={`If ${resetSentTo} has an account, a link to choose a new password is on its way.`}
        />
      ) : null}
      <FormField
        control={control}
        name="email"
        label="Email"
        hint={resetting ? 'You will get a link to choose a new password.' : undefined}
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint={resetting ? 'send' : 'next'}
        submitBehavior={resetting ? 'blurAndSubmit' : 'submit'}
        onSubmitEditing={resetting ? submit : focusPassword}
      />
      {!resetting && (
        <FormField
          control={control}
          name="password"
          label="Password"
          hint={creating ? PASSWORD_RULE : undefined}
          secureTextEntry={!revealed}
          autoComplete={creating ? 'new-password' : 'current-password'}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={submit}
          beside={
            <SquareButton
              icon={revealed ? EyeOff : Eye}
              label={revealed ? 'Hide password' : 'Show password'}
              onPress={() => setRevealed(!revealed)}
            />
          }
        />
      )}
      {!creating && (
        <Button
          small
          kind="plain"
          label={resetting ? 'Back to sign in' : 'Forgot your password?'}
          onPress={() => choose(resetting ? 'signIn' : 'resetPassword')}
        />
      )}
      {!resetting && <Benefits />}
    </Page>
  );
}

function Benefits(): ReactElement {
  return (
    <RowGroup label="With an account">
      <ItemRow
        icon={CloudUpload}
        title="Backed up"
        detail="The athletes and sessions on this phone are uploaded when you sign in."
      />
      <ItemRow
        icon={TabletSmartphone}
        title="On all your phones"
        detail="Record on one, review on another."
      />
      <ItemRow
        icon={WifiOff}
        title="Still works offline"
        detail="Everything is saved here first, and syncs when it can."
      />
    </RowGroup>
  );
}
