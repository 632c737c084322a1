import { format, startOfToday } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Calendar } from './Calendar';
import { PickerField, Pill, Row, Sheet } from '@/components/ui';
import { RANGE_PRESETS, sameRange, withEnd, type DayRange } from '@/domain/dayRange';
import { FilterPill } from '@/screens/history/FilterPill';
import type { RangeScope } from '@/state/export/survey';
import { SPACE } from '@/theme';

const ENDS = [
  { key: 'first', label: 'From', title: 'First day', open: 'The start' },
  { key: 'last', label: 'To', title: 'Last day', open: 'Today' },
] as const;
const DATE_FIELD_WIDTH = 136;

interface RangeChoicesProps {
  scope: RangeScope;
  onChange: (scope: RangeScope) => void;
}

export function RangeChoices({ scope, onChange }: RangeChoicesProps): ReactElement {
  const { athleteId, exerciseId, days } = scope;
  const { fontScale } = useWindowDimensions();
  const [today] = useState(startOfToday);
  const [picking, setPicking] = useState<(typeof ENDS)[number] | null>(null);
  const chooseDays = (chosen: DayRange): void => {
    onChange({ ...scope, days: chosen });
    setPicking(null);
  };

  return (
    <>
      <Row wrap gap="s">
        <FilterPill
          of="athletes"
          chosenId={athleteId}
          onChange={(id) => onChange({ ...scope, athleteId: id })}
        />
        <FilterPill
          of="exercises"
          chosenId={exerciseId}
          onChange={(id) => onChange({ ...scope, exerciseId: id })}
        />
      </Row>
      <Row wrap gap="xs" role="radiogroup" aria-label="Usual ranges">
        {Object.entries(RANGE_PRESETS).map(([label, preset]) => (
          <Pill
            key={label}
            role="radio"
            label={label}
            on={sameRange(days, preset(today))}
            onPress={() => chooseDays(preset(today))}
            style={styles.preset}
          />
        ))}
      </Row>
      <Row wrap gap="s">
        {ENDS.map((end) => {
          const day = days[end.key];
          return (
            <View key={end.key} style={[styles.end, { flexBasis: DATE_FIELD_WIDTH * fontScale }]}>
              <PickerField
                label={end.label}
                value={day ? format(day, 'd MMM yy') : end.open}
                placeholder={end.open}
                onPress={() => setPicking(end)}
              />
            </View>
          );
        })}
      </Row>
      {picking && (
        <Sheet title={picking.title} onClose={() => setPicking(null)}>
          <Calendar
            range={days}
            opensAt={days[picking.key] ?? today}
            today={today}
            onPick={(day) => chooseDays(withEnd(days, picking.key, day))}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  end: { flexGrow: 1, flexShrink: 1 },
  preset: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACE.s },
});
