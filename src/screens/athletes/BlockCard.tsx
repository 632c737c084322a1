import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row, Spotlight, Txt } from '@/components/ui';
import { countOf } from '@/domain/format';
import { BLOCK_WEEKS, blockStart, totalBlock } from '@/domain/roster/activity';
import { useLogbook } from '@/state/useLogbook';
import { useNow } from '@/state/useNow';
import { useColours } from '@/theme';

const BAR = { least: 6, most: 48 };

/** An athlete's last twelve weeks: the totals, and a bar for each week's repetitions. */
export function BlockCard({ athleteId }: { athleteId: string }): ReactElement {
  const { onFill, onFillWash } = useColours();
  const from = blockStart(useNow());
  const { sessions, sets, reps, repsByWeek } = useLogbook((logbook) =>
    totalBlock(logbook.sessions.scan({ athleteId, from }), from),
  );
  const most = Math.max(...repsByWeek, 1);
  return (
    <Spotlight
      testID="block card"
      label={`Last ${BLOCK_WEEKS} weeks`}
      value={String(sessions)}
      unit={sessions === 1 ? 'session' : 'sessions'}
      detail={
        sessions > 0
          ? `${countOf(sets, 'set')} · ${countOf(reps, 'rep')}`
          : 'Start a session to fill in this week.'
      }
    >
      <Column
        accessible
        role="img"
        aria-label={`Repetitions in each week, oldest first: ${repsByWeek.join(', ')}.`}
        gap="xs"
      >
        <Row gap="xs" style={styles.bars}>
          {repsByWeek.map((count, week) => (
            <View
              key={week}
              style={[
                styles.bar,
                {
                  height: Math.max(BAR.least, (BAR.most * count) / most),
                  backgroundColor: count > 0 ? onFill : onFillWash,
                },
                count > 0 && week < BLOCK_WEEKS - 1 && styles.past,
              ]}
            />
          ))}
        </Row>
        <Row style={styles.axis}>
          <Txt type="caption" colour="onFillMuted">
            {format(from, 'd MMM')}
          </Txt>
          <Txt type="caption" colour="onFillMuted">
            This week
          </Txt>
        </Row>
      </Column>
    </Spotlight>
  );
}

const styles = StyleSheet.create({
  bars: { alignItems: 'flex-end' },
  bar: { flex: 1, borderRadius: BAR.least },
  past: { opacity: 0.6 },
  axis: { justifyContent: 'space-between' },
});
