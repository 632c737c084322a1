import { router } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { Button, Notice } from '@/components/ui';
import type { TraceAbsence } from '@/state/review/useTrace';

const WORDS: Record<TraceAbsence, { title: string; message: string }> = {
  fetching: {
    title: 'Fetching the curves',
    message: 'This repetition’s samples are not on this phone yet.',
  },
  damaged: {
    title: 'The samples are damaged',
    message: 'The curves cannot be drawn. The figures are stored apart from them, and are intact.',
  },
  neverSynced: {
    title: 'The samples were never synced',
    message: 'To see the curves here, turn on “Sync raw samples” on the phone that recorded them.',
  },
  unreachable: {
    title: 'The cloud is out of reach',
    message: 'The samples for the curves are not on this phone. Check your connection.',
  },
  signedOut: {
    title: 'The samples are not on this phone',
    message: 'If they were synced, sign in to see the curves.',
  },
};

interface NoSamplesNoticeProps {
  absence: TraceAbsence;
  onRetry: () => void;
}

export function NoSamplesNotice({ absence, onRetry }: NoSamplesNoticeProps): ReactElement {
  return (
    <Notice icon={absence === 'fetching' ? CloudDownload : CloudOff} {...WORDS[absence]}>
      {absence === 'signedOut' && (
        <Button small grow label="Sign in" onPress={() => router.navigate('/account')} />
      )}
      {absence === 'unreachable' && <Button small grow label="Try again" onPress={onRetry} />}
    </Notice>
  );
}
