import { zodResolver } from '@hookform/resolvers/zod';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';
import { PROBLEM_WORDS } from './problemWords';
import { knownPassword } from './useSignInForm';
import {
  Button,
  Column,
  FormField,
  ItemRow,
  Meter,
  Notice,
  Page,
  RowGroup,
  SwitchRow,
  Txt,
  useAsk,
} from '@/components/ui';
import { countOf } from '@/domain/format';
import type { DeletionProgress } from '@/state/account/accountState';
import { useAccount, useAccountActions, useCloudOnlySampleCount } from '@/state/account/useAccount';

const schema = z.object({ password: knownPassword });

export function DeletePage({ email }: { email: string }): ReactElement {
  const ask = useAsk();
  const { deleteAccount } = useAccountActions();
  const { deletion } = useAccount();
  const cloudOnly = useCloudOnlySampleCount();
  const [withSamples, setWithSamples] = useState(true);
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { password: '' },
    resolver: zodResolver(schema),
  });
  const failure = useFormState({ control }).errors.root?.message;

  async function remove({ password }: z.infer<typeof schema>): Promise<void> {
    const sure = await ask({
      title: 'Delete your account?',
      message: `${email} and all of its cloud data are deleted for good.`,
      yes: 'Delete',
      danger: true,
    });
    const problem = sure && (await deleteAccount(password, withSamples));
    if (problem === 'wrongPassword')
      setError('password', { message: 'That is not your password.' });
    else if (problem) setError('root', { message: PROBLEM_WORDS[problem].message });
  }
  const submit = (): Promise<void> => handleSubmit(remove)();

  return (
    <Page
      title="Delete account"
      subtitle={email}
      footer={
        <>
          {deletion && <Progress deletion={deletion} />}
          {failure && !deletion ? (
            <Notice
              problem
              title={failure}
              message="A deletion that has begun will finish by itself."
            />
          ) : null}
          <Button kind="danger" label="Delete account" busy={deletion !== null} onPress={submit} />
        </>
      }
    >
      <FormField
        control={control}
        name="password"
        label="Password"
        hint="Enter it again to show that this account is yours."
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        enterKeyHint="done"
      />
      <RowGroup label="What happens">
        <ItemRow
          danger
          icon={CloudOff}
          title="Your cloud data is deleted"
          detail="So is your account, and all your phones stop syncing. This cannot be undone."
        />
        <ItemRow
          icon={Smartphone}
          title="This phone keeps its data"
          detail="It is brought up to date first. You can erase it afterwards."
        />
        {cloudOnly ? (
          <SwitchRow
            icon={CloudDownload}
            title="Download raw samples first"
            detail={`The curves of ${countOf(cloudOnly, 'repetition')} are in the cloud and not on this phone.`}
            on={withSamples}
            disabled={deletion !== null}
            onChange={setWithSamples}
          />
        ) : null}
      </RowGroup>
    </Page>
  );
}

function progressWords(deletion: DeletionProgress): string {
  if (deletion.step === 'checking') return 'Bringing this phone up to date…';
  if (deletion.step === 'downloading') return 'Downloading raw samples…';
  if (deletion.done === 0) return 'Deleting your cloud data…';
  return `${countOf(deletion.done, 'record')} deleted so far. Keep the app open.`;
}

function Progress({ deletion }: { deletion: DeletionProgress }): ReactElement {
  return (
    <Column role="status" gap="s">
      <Txt type="caption" colour="muted" centred digits>
        {progressWords(deletion)}
      </Txt>
      {deletion.step === 'downloading' && (
        <Meter label="Raw samples downloaded" share={deletion.done / deletion.total} />
      )}
    </Column>
  );
}
