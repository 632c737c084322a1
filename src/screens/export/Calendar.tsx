import {
  addDays,
  addMonths,
  format,
  isSameDay,
  isSameMonth,
  min,
  startOfISOWeek,
  startOfMonth,
} from 'date-fns';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row, SquareButton, Tappable, Txt } from '@/components/ui';
import type { DayRange } from '@/domain/dayRange';
import { CORNER, TAP_TARGET, useColours } from '@/theme';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
/** Six for every month, so that the arrows stay under the thumb. */
const WEEKS = [0, 1, 2, 3, 4, 5];

interface CalendarProps {
  range: DayRange;
  opensAt: Date;
  today: Date;
  onPick: (day: Date) => void;
}

/** A month of days up to today, with a range shaded. */
export function Calendar({ opensAt, ...days }: CalendarProps): ReactElement {
  const [month, setMonth] = useState(opensAt);
  const turn = (months: number): void => setMonth(min([addMonths(month, months), days.today]));
  const latest = isSameMonth(month, days.today);
  const corner = startOfISOWeek(startOfMonth(month));

  return (
    <>
      <Row gap="xs">
        <SquareButton icon={ChevronsLeft} label="Previous year" onPress={() => turn(-12)} />
        <SquareButton icon={ChevronLeft} label="Previous month" onPress={() => turn(-1)} />
        <Column grow>
          <Txt aria-live="polite" type="cardTitle" centred>
            {format(month, 'MMM yyyy')}
          </Txt>
        </Column>
        <SquareButton
          icon={ChevronRight}
          label="Next month"
          disabled={latest}
          onPress={() => turn(1)}
        />
        <SquareButton
          icon={ChevronsRight}
          label="Next year"
          disabled={latest}
          onPress={() => turn(12)}
        />
      </Row>
      <Column gap="xs" style={styles.grid}>
        <View aria-hidden style={styles.week}>
          {WEEKDAYS.map((weekday) => (
            <Txt key={weekday} type="capitals" colour="muted" centred style={styles.weekday}>
              {format(addDays(corner, weekday), 'EEEEE')}
            </Txt>
          ))}
        </View>
        {WEEKS.map((week) => (
          <View key={week} style={styles.week}>
            {WEEKDAYS.map((weekday) => {
              const day = addDays(corner, week * 7 + weekday);
              return isSameMonth(day, month) ? (
                <Day key={weekday} day={day} {...days} />
              ) : (
                <View key={weekday} style={styles.day} />
              );
            })}
          </View>
        ))}
      </Column>
    </>
  );
}

function Day({
  day,
  range: { first, last },
  today,
  onPick,
}: Omit<CalendarProps, 'opensAt'> & { day: Date }): ReactElement {
  const { fill, wash } = useColours();
  const isEnd = [first, last].some((end) => end && isSameDay(end, day));
  const within = first && day > first && day <= (last ?? today);
  return (
    <Tappable
      aria-label={format(day, 'd MMMM yyyy')}
      disabled={day > today && !isSameDay(day, today)}
      onPress={() => onPick(day)}
      style={[
        styles.day,
        within && { backgroundColor: wash },
        isEnd && [styles.end, { backgroundColor: fill }],
      ]}
    >
      <Txt type={isEnd ? 'strong' : 'body'} colour={isEnd ? 'onFill' : 'text'} digits>
        {day.getDate()}
      </Txt>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // On a small phone, seven thumb-sized days reach into the gutters.
  grid: { width: '100%', minWidth: 7 * TAP_TARGET, alignSelf: 'center' },
  week: { flexDirection: 'row' },
  weekday: { flex: 1 },
  day: {
    flex: 1,
    minWidth: TAP_TARGET,
    height: TAP_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  end: { borderRadius: CORNER.chip },
});
