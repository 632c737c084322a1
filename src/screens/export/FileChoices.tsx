import Activity from 'lucide-react-native/icons/activity';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { RowGroup, SwitchRow, TickRow } from '@/components/ui';
import type { ExportRequest } from '@/state/export/writeExport';
import { useServices } from '@/state/services';
import { useSettings } from '@/state/useSettings';

export type RowChoices = Pick<ExportRequest, 'level' | 'withDiscarded'>;

const LEVELS = [
  {
    value: 'repetitions',
    icon: Table,
    title: 'Per repetition',
    detail: 'Every variable, and the loss',
  },
  {
    value: 'samples',
    icon: Activity,
    title: 'Raw samples',
    detail: 'The encoder’s time and position',
  },
] as const;

const DIALECTS = [
  { value: 'comma', title: 'Commas', detail: 'With decimal points, as in 0.82' },
  { value: 'semicolon', title: 'Semicolons', detail: 'With decimal commas, as in 0,82' },
] as const;

/** What the file's rows are, and how they are written. The separator is remembered. */
export function FileChoices({
  level,
  withDiscarded,
  onChange,
}: RowChoices & { onChange: (change: Partial<RowChoices>) => void }): ReactElement {
  const { logbook } = useServices();
  const { csvDialect } = useSettings();
  return (
    <>
      <RowGroup label="Rows">
        {LEVELS.map(({ value, ...row }) => (
          <TickRow
            key={value}
            role="radio"
            {...row}
            on={level === value}
            onChange={() => onChange({ level: value })}
          />
        ))}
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
