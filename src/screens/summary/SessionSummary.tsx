import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { StorageNotice } from '../shell/StorageNotice';
import { ResumeNotice } from '../training/ResumeNotice';
import { SessionActions } from './SessionActions';
import { SessionFigures } from './SessionFigures';
import { SetCard } from './SetCard';
import { CorrectionSheet } from './corrections/CorrectionSheet';
import { useSessionNotes } from './useSessionNotes';
import { Button, Column, FormField, LIST_CONTENT, Page, Section } from '@/components/ui';
import { formatDayAndTime } from '@/domain/format';
import type { SessionWithSets } from '@/domain/records';
import { totalsOf } from '@/domain/sessionTotals';
import { headingOf } from '@/state/review/sessionHeading';
import { useLogbook } from '@/state/useLogbook';
import { SPACE } from '@/theme';

/** With more sets than this, each shows its repetitions only when asked. */
const MOST_OPEN_SETS = 8;

interface SessionSummaryProps {
  entry: SessionWithSets;
  /** The session was deleted, or its last set was moved to the given one. */
  onGone: (movedToId?: string) => void;
}

export function SessionSummary({ entry, onGone }: SessionSummaryProps): ReactElement {
  const { session, sets } = entry;
  const { athleteName, exerciseName, headline, recording } = useLogbook((logbook) => ({
    ...headingOf(logbook, session),
    recording: logbook.sessions.unfinished().some(({ id }) => id === session.id),
  }));
  const notes = useSessionNotes(session);
  const [correctingId, setCorrectingId] = useState<string | null>(null);
  const correcting = sets.find(({ id }) => id === correctingId);
  const totals = totalsOf(sets, headline);

  return (
    <Page
      list
      title={athleteName}
      subtitle={`${formatDayAndTime(session.startedAt)} · ${exerciseName}`}
      footer={
        <Button
          icon={Share}
          label="Export CSV"
          onPress={() => notes.save(() => router.navigate(`/export?sessionIds=${session.id}`))}
        />
      }
    >
      <FlashList
        data={sets}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={LIST_CONTENT}
        ListHeaderComponent={
          <Column gap="m" style={styles.header}>
            <StorageNotice />
            {recording && <ResumeNotice />}
            <SessionFigures
              entry={entry}
              totals={totals}
              exerciseName={exerciseName}
              headline={headline}
            />
            <Section label="Sets" />
          </Column>
        }
        renderItem={({ item }) => (
          <SetCard
            set={item}
            headline={headline}
            lossLimitPct={session.lossLimitPct}
            fullBarMs={totals?.bestVelocityMs ?? 0}
            foldable={sets.length > MOST_OPEN_SETS}
            onCorrect={() => setCorrectingId(item.id)}
          />
        )}
        ListFooterComponent={
          <Column gap="m" style={styles.footer}>
            <FormField
              control={notes.control}
              name="notes"
              label="Notes"
              placeholder="How it felt, what to change next time"
              multiline
            />
            <Button
              small
              kind="soft"
              label="Save notes"
              disabled={!notes.unsaved}
              onPress={() => notes.save()}
            />
            <SessionActions entry={entry} recording={recording} onDeleted={onGone} />
          </Column>
        }
      />
      {correcting && (
        <CorrectionSheet
          entry={entry}
          set={correcting}
          recording={recording}
          saveNotes={notes.save}
          onClose={() => setCorrectingId(null)}
          onSessionGone={onGone}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.s },
  footer: { paddingTop: SPACE.s },
});
