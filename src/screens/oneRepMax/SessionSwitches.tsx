import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PointSwitch } from './PointSwitch';
import { Icon, ItemRow, Row, RowGroup, TickRow } from '@/components/ui';
import { countOf, formatDayAndTime } from '@/domain/format';
import { countLoads } from '@/domain/strength/points';
import type { Profile } from '@/state/strength/profile';
import { SPACE } from '@/theme';

interface SessionSwitchesProps {
  profile: Profile;
  /** Takes the id of a session or of a set. */
  onSwitch: (id: string, on: boolean) => void;
  onListMore: () => void;
}

/** Chooses the sessions and the single sets that make the line. */
export function SessionSwitches({
  profile,
  onSwitch,
  onListMore,
}: SessionSwitchesProps): ReactElement {
  return (
    <RowGroup label="Sessions and sets in the line">
      {profile.sessions.map(({ id, startedAt, on, points }) => (
        <View key={id}>
          <TickRow
            title={formatDayAndTime(startedAt)}
            detail={`${countOf(points.length, 'set')} at ${countOf(countLoads(points), 'load')}`}
            on={on}
            onChange={(next) => onSwitch(id, next)}
          />
          {on && (
            <Row gap="s" wrap style={styles.points}>
              {points.map((point) => (
                <PointSwitch
                  key={point.setId}
                  point={point}
                  onPress={() => onSwitch(point.setId, !point.on)}
                />
              ))}
            </Row>
          )}
        </View>
      ))}
      {profile.hasOlder && (
        <ItemRow
          title="Show earlier sessions"
          trailing={<Icon icon={ChevronDown} colour="muted" />}
          onPress={onListMore}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  points: { paddingBottom: SPACE.l },
});
