import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ImportPreview } from './ImportPreview';
import { Button, Field, IconChip, Notice, Page, Panel, Txt, useLeaveGuard } from '@/components/ui';
import {
  decodeList,
  MOST_BYTES,
  readRoster,
  TOO_LARGE,
  type BareUnit,
  type ListReading,
} from '@/domain/roster/import';
import { useServices } from '@/state/services';
import { useSettings } from '@/state/useSettings';
import { SPACE } from '@/theme';

interface OpenList {
  source: string;
  text: string;
  reading: ListReading;
}

const PASTED = 'Pasted list';

/** Takes a list from a file or from pasted text, and shows it before anyone is added. */
export function ImportScreen(): ReactElement {
  const { files, faults } = useServices();
  const { massUnit } = useSettings();
  const [pasted, setPasted] = useState('');
  const [list, setList] = useState<OpenList | null>(null);
  const [refused, setRefused] = useState<{ source: string; why: string } | null>(null);
  const leave = useLeaveGuard(pasted.trim() !== '');

  const open = (source: string, text: string, bareUnit?: BareUnit): void => {
    const thisYear = new Date().getFullYear();
    const reading = readRoster(text, { thisYear, ownUnit: massUnit, bareUnit });
    setRefused(reading.refusal ? { source, why: reading.refusal } : null);
    setList(reading.refusal ? null : { source, text, reading });
  };
  const openFile = async (): Promise<void> => {
    const file = await files.pick();
    if (!file) return;
    if (file.sizeBytes > MOST_BYTES) setRefused({ source: file.name, why: TOO_LARGE });
    else open(file.name, decodeList(await file.bytes()));
  };
  const reportFailure = (error: unknown): void => {
    faults.report(error, 'device');
    setRefused({
      source: 'The file',
      why: 'It could not be opened. Save a copy on this phone, and choose that.',
    });
  };

  if (list) {
    return (
      <ImportPreview
        source={list.source}
        reading={list.reading}
        onUnit={(unit) => open(list.source, list.text, unit)}
        onChangeList={() => setList(null)}
        onAdded={() => leave()}
      />
    );
  }
  return (
    <Page
      title="Import athletes"
      footer={<Button label="Preview" onPress={() => open(PASTED, pasted)} />}
    >
      {refused && refused.source !== PASTED && (
        <Notice problem title={`${refused.source} was not read`} message={refused.why} />
      )}
      <Panel
        aria-label="Choose a file"
        onPress={() => openFile().catch(reportFailure)}
        style={styles.file}
      >
        <IconChip icon={FileUp} size={56} />
        <Txt type="cardTitle" colour="accent">
          Choose a file
        </Txt>
        <Txt type="caption" colour="muted" centred>
          A CSV from Excel, Numbers, Google Sheets or your club’s system.
        </Txt>
      </Panel>
      <Field
        multiline
        scrollEnabled
        label="Or paste a list"
        placeholder={`Name, Body mass (${massUnit}), Birth year, Group`}
        hint="One athlete on each line. Names alone are enough."
        error={refused?.source === PASTED ? refused.why : undefined}
        autoCorrect={false}
        value={pasted}
        onChangeText={setPasted}
        style={styles.pasted}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  file: { alignItems: 'center', gap: SPACE.s, padding: SPACE.xl },
  pasted: { height: 180 },
});
