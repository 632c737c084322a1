import type { ReactElement } from 'react';
import { Button, Notice } from '@/components/ui';
import { countOf } from '@/domain/format';
import { useServices } from '@/state/services';
import { useLogbook } from '@/state/useLogbook';

/** Says that writes are waiting for room, or that a damaged record was set aside. */
export function StorageNotice(): ReactElement | null {
  const { logbook } = useServices();
  const { unsavedWrites, damagedRecords } = useLogbook((stored) => stored.health());
  if (unsavedWrites > 0) {
    return (
      <Notice
        problem
        title="Not saved yet"
        message="The phone’s storage may be full. Free some space and keep Tautline open: it saves everything as soon as it can."
      >
        <Button small grow kind="plain" label="Save now" onPress={() => logbook.retryUnsaved()} />
      </Notice>
    );
  }
  if (damagedRecords === 0) return null;
  return (
    <Notice
      problem
      title={`${countOf(damagedRecords, 'damaged record')} set aside`}
      message="Everything else opened as usual."
    >
      <Button small grow kind="plain" label="Dismiss" onPress={() => logbook.acknowledgeDamage()} />
    </Notice>
  );
}
