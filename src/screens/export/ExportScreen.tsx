import { startOfToday } from 'date-fns';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactElement } from 'react';
import { ExportFooter } from './ExportFooter';
import { FileChoices, type RowChoices } from './FileChoices';
import { RangeChoices } from './RangeChoices';
import { SessionsField } from './SessionsField';
import { Blank, Button, goBack, Page, Segmented, Spotlight } from '@/components/ui';
import { RANGE_PRESETS } from '@/domain/dayRange';
import { countOf, formatDay } from '@/domain/format';
import type { RangeScope, Survey } from '@/state/export/survey';
import { useExport } from '@/state/export/useExport';
import { useSurvey } from '@/state/export/useSurvey';
import { hasSessions } from '@/state/lookups';
import { useLogbook } from '@/state/useLogbook';
import { useSettings } from '@/state/useSettings';

const WAYS = [
  { value: 'picked', label: 'Sessions' },
  { value: 'range', label: 'Date range' },
] as const;

interface ExportScreenProps {
  sessionIds: readonly string[];
  athleteId?: string;
  exerciseId?: string;
}

interface Choices extends RowChoices {
  way: 'picked' | 'range';
  picked: { sessionIds: readonly string[] };
  range: RangeScope;
}

export function ExportScreen({
  sessionIds,
  athleteId,
  exerciseId,
}: ExportScreenProps): ReactElement {
  const [choices, setChoices] = useState<Choices>(() => ({
    way: sessionIds.length > 0 ? 'picked' : 'range',
    picked: { sessionIds },
    range: {
      athleteId,
      exerciseId,
      days: RANGE_PRESETS[athleteId ? 'All time' : '30 days'](startOfToday()),
    },
    level: 'repetitions',
    withDiscarded: false,
  }));
  const { way, picked, range, ...rows } = choices;
  const scope = choices[way];
  const { csvDialect: dialect } = useSettings();
  const survey = useSurvey(scope);
  const { status, start, cancel, dismiss } = useExport();
  const anySession = useLogbook(hasSessions);
  const choose = (change: Partial<Choices>): void => {
    setChoices({ ...choices, ...change });
    dismiss();
  };

  if (!anySession) {
    return (
      <Page title="Export">
        <Blank
          icon={FileSpreadsheet}
          title="Nothing to export yet"
          message="Record a session, then send its repetitions or raw samples to a spreadsheet."
        >
          <Button label="Go back" onPress={goBack} />
        </Blank>
      </Page>
    );
  }
  return (
    <Page
      title="Export"
      footer={
        <ExportFooter
          status={status}
          disabled={survey?.sessions.length === 0}
          onStart={() => start({ scope, dialect, ...rows })}
          onCancel={cancel}
        />
      }
    >
      <Spotlight
        testID="export contents"
        label="Selected"
        value={survey?.repCount.toLocaleString('en') ?? '…'}
        unit={survey?.repCount === 1 ? 'rep' : 'reps'}
        detail={survey ? describe(survey, way) : 'Counting sessions\n '}
      />
      <Segmented
        label="Choose by"
        options={WAYS}
        value={way}
        onChange={(chosen) => choose({ way: chosen })}
      />
      {way === 'picked' ? (
        <SessionsField
          athleteId={range.athleteId}
          chosen={picked.sessionIds}
          onChange={(ids) => choose({ picked: { sessionIds: ids } })}
        />
      ) : (
        <RangeChoices scope={range} onChange={(changed) => choose({ range: changed })} />
      )}
      <FileChoices {...rows} rawBytes={survey?.rawBytes} onChange={choose} />
    </Page>
  );
}

/** Always two lines, so that the controls below stay in place. */
function describe({ sessions, who }: Survey, way: Choices['way']): string {
  const [first, last] = [sessions[0], sessions.at(-1)];
  if (!first || !last) {
    return `No sessions\n${way === 'picked' ? 'Choose some below' : 'Try a longer range'}`;
  }
  const days = new Set([formatDay(first.startedAt), formatDay(last.startedAt)]);
  return `${countOf(sessions.length, 'session')} · ${who}\n${[...days].join(' – ')}`;
}
