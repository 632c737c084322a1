import { router } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { Button, Notice } from '@/components/ui';
import type { TraceSearch } from '@/state/review/useTrace';

const WORDS: Record<TraceSearch, { title: string; message: string }> = {
  searching: {
    title: 'Fetching the curves',
    message: 'This repetition’s samples are not on this phone yet.',
  },
  done: {
    title: 'The samples were never synced',
    message:
      'To see the curves here, turn on syncing of raw samples on the phone that recorded them.',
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
  search: TraceSearch;
  onRetry: () => void;
}

export function NoSamplesNotice({ search, onRetry }: NoSamplesNoticeProps): ReactElement {
  return (
    <Notice icon={search === 'searching' ? CloudDownload : CloudOff} {...WORDS[search]}>
      {search === 'signedOut' ? (
        <Button small grow label="Sign in" onPress={() => router.push('/account')} />
      ) : (
        search !== 'searching' && <Button small grow label="Try again" onPress={onRetry} />
      )}
    </Notice>
  );
}
