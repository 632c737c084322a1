import { PROBLEM_WORDS } from './problemWords';
import { countOf, formatDay, formatTimeOfDay } from '@/domain/format';
import type { AccountState } from '@/state/account/accountState';

export interface SyncWords {
  title: 'Synced' | 'Syncing' | 'Pending' | 'Offline' | 'Sync failed' | 'Deleting';
  detail: string;
}

const SAFE = 'Your data is safe on this phone.';

export function syncWords(
  { deletion, syncing, outcome, syncedAt }: AccountState,
  pending: number,
): SyncWords {
  const changes = countOf(pending, 'change');
  const when = syncedAt && `${formatDay(syncedAt)} at ${formatTimeOfDay(syncedAt)}`;

  if (deletion) return { title: 'Deleting', detail: 'This account is being deleted.' };
  if (syncing && pending > 0) return { title: 'Syncing', detail: `${changes} to send` };
  if (typeof outcome === 'string' && outcome !== 'unreachable') {
    const detail = outcome === 'storageFull' ? PROBLEM_WORDS[outcome].message : SAFE;
    return { title: 'Sync failed', detail };
  }
  if (typeof outcome === 'object' && outcome?.refused) {
    const refused = countOf(outcome.refused, 'change');
    return { title: 'Sync failed', detail: `The server refused ${refused}. ${SAFE}` };
  }
  if (pending > 0) {
    const why = outcome === 'unreachable' ? 'waiting for a connection' : 'saved on this phone';
    return { title: 'Pending', detail: `${changes} ${why}` };
  }
  if (outcome === 'unreachable') {
    return { title: 'Offline', detail: when ? `Last sync: ${when}` : 'Waiting for a connection' };
  }
  if (outcome && when) return { title: 'Synced', detail: when };
  return { title: 'Syncing', detail: 'Looking for changes' };
}
