import FileCheck from 'lucide-react-native/icons/file-check';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { Button, Column, Meter, Notice, Row, Txt } from '@/components/ui';
import { countOf } from '@/domain/format';
import type { ExportStatus } from '@/state/export/useExport';
import type { ExportResult } from '@/state/export/writeExport';

const EXCEL_ROWS = 1_048_575;
/** How Android and iOS word a full disk. */
const DISK_FULL = /ENOSPC|no space|enough space|out of space/i;

const WHY_NO_SAMPLES = {
  done: 'They are on the phone that recorded them. Turn on “Sync raw samples” there.',
  unreachable: 'The cloud could not be reached. Go online and export again.',
  signedOut: 'Sign in to fetch them, or export from the phone that recorded them.',
};

interface ExportFooterProps {
  status: ExportStatus;
  disabled: boolean;
  onStart: () => void;
  onCancel: () => void;
}

export function ExportFooter({
  status,
  disabled,
  onStart,
  onCancel,
}: ExportFooterProps): ReactElement {
  if (status.step === 'writing') {
    return (
      <Row gap="l">
        <Column grow gap="s">
          <Txt type="strong" digits>{`Writing · ${Math.round(status.share * 100)}%`}</Txt>
          <Meter label="Export progress" share={status.share} />
        </Column>
        <Button kind="plain" label="Cancel" onPress={onCancel} />
      </Row>
    );
  }
  return (
    <>
      {'result' in status && <Outcome {...status.result} />}
      {status.step === 'failed' && (
        <Notice
          problem
          title="Export failed"
          message={
            DISK_FULL.test(status.reason)
              ? 'The phone’s storage is full. Free some space or export less, then try again.'
              : status.reason
          }
        />
      )}
      <Button
        label="Export CSV"
        icon={Share}
        busy={status.step === 'sharing'}
        disabled={disabled}
        onPress={onStart}
      />
    </>
  );
}

function Outcome({ file, rowCount, withoutSamples, cloud }: ExportResult): ReactElement {
  if (withoutSamples > 0) {
    return (
      <Notice
        problem
        title={`${file ? 'Exported, but no' : 'No'} samples for ${countOf(withoutSamples, 'repetition')}`}
        message={WHY_NO_SAMPLES[cloud ?? 'done']}
      />
    );
  }
  if (!file) {
    return (
      <Notice
        problem
        title="No rows to export"
        message="Every repetition here is discarded. Turn on “Add discarded reps” to export them."
      />
    );
  }
  return (
    <Notice
      icon={FileCheck}
      title={`${rowCount.toLocaleString('en')} ${rowCount === 1 ? 'row' : 'rows'} exported`}
      message={
        rowCount > EXCEL_ROWS
          ? 'That is more than Excel opens. Use R or Python, or export less.'
          : file.name
      }
    />
  );
}
