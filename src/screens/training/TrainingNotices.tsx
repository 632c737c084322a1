import type { ReactElement } from 'react';
import { LinkBanner } from '../device/LinkBanner';
import { StorageNotice } from '../shell/StorageNotice';
import { useServices } from '@/state/services';

/** Trouble with the link or the storage, during a set or a rest. */
export function TrainingNotices({ inSet }: { inSet?: boolean }): ReactElement {
  const { training } = useServices();
  return (
    <>
      <LinkBanner onEndSet={inSet ? () => training.endSet() : undefined} />
      <StorageNotice />
    </>
  );
}
