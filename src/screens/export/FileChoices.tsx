import Activity from 'lucide-react-native/icons/activity';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { RowGroup, SwitchRow, TickRow } from '@/components/ui';
import type { ExportRequest } from '@/state/export/writeExport';
import { useServices } from '@/state/services';
import { useSettings } from '@/state/useSettings';

export type RowChoices = Pick<ExportRequest, 'level' | 'withDiscarded'>;

const DIALECTS = [
  { value: 'comma', title: 'Commas', detail: 'With decimal points, as in 0.82' },
  { value: 'semicolon', title: 'Semicolons', detail: 'With decimal commas, as in 0,82' },
] as const;

interface FileChoicesProps extends RowChoices {
  rawBytes: number | undefined;
  onChange: (change: Partial<RowChoices>) => void;
}

function roughSize(bytes: number): string {
  const megabytes = Number((bytes / 1e6).toPrecision(1));
  return megabytes < 1000 ? `${megabytes} MB` : `${megabytes / 1000} GB`;
}

/** What the file's rows are, and how they are written. The separator is remembered. */
export function FileChoices({
  level,
  withDiscarded,
  rawBytes,
  onChange,
}: FileChoicesProps): ReactElement {
  const { logbook } = useServices();
  const { csvDialect } = useSettings();
  return (
    <>
      <RowGroup label="Rows">
        <TickRow
          role="radio"
          icon={Table}
          title="Per repetition"
          detail="Every variable, and the loss"
          on={level === 'repetitions'}
          onChange={() => onChange({ level: 'repetitions' })}
        />
        <TickRow
          role="radio"
          icon={Activity}
          title="Raw samples"
          detail={`Time and position${rawBytes ? `, about ${roughSize(rawBytes)}` : ''}`}
          on={level === 'samples'}
          onChange={() => onChange({ level: 'samples' })}
        />
        <SwitchRow
          icon={EyeOff}
          title="Add discarded reps"
          detail="Marked in their own column"
          on={withDiscarded}
          onChange={(on) => onChange({ withDiscarded: on })}
        />
      </RowGroup>
      <RowGroup label="Separator">
        {DIALECTS.map(({ value, ...row }) => (
          <TickRow
            key={value}
            role="radio"
            {...row}
            on={csvDialect === value}
            onChange={() => logbook.settings.update({ csvDialect: value })}
          />
        ))}
      </RowGroup>
    </>
  );
}
