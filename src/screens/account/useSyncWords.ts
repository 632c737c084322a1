import { syncWords, type SyncWords } from './syncWords';
import { useAccount } from '@/state/account/useAccount';
import { useLogbook } from '@/state/useLogbook';

export function useSyncWords(): SyncWords & { failed: boolean } {
  const pending = useLogbook(({ sync }) => sync.pendingCount());
  const words = syncWords(useAccount(), pending);
  return { ...words, failed: words.title === 'Sync failed' };
}
