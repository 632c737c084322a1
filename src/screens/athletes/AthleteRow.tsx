import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Icon, Initials, Panel, Tappable, Txt } from '@/components/ui';
import { formatDay } from '@/domain/format';
import type { ListedAthlete } from '@/state/useLogbook';
import { SPACE } from '@/theme';

interface AthleteRowProps {
  athlete: ListedAthlete;
  onPressIn: () => void;
  onPress: () => void;
}

export function AthleteRow({ athlete, onPressIn, onPress }: AthleteRowProps): ReactElement {
  const { name, lastSessionAt, archived } = athlete;
  const last = lastSessionAt ? `Last session: ${formatDay(lastSessionAt)}` : 'No sessions yet';
  return (
    <Tappable testID="athlete row" onPressIn={onPressIn} onPress={onPress}>
      <Panel style={styles.row}>
        <Initials name={name} />
        <Column grow>
          <Txt type="cardTitle" numberOfLines={2} selectable={false}>
            {name}
          </Txt>
          <Txt type="caption" colour="muted" selectable={false}>
            {archived ? `Archived · ${last}` : last}
          </Txt>
        </Column>
        <Icon icon={ChevronRight} colour="muted" size={18} />
      </Panel>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACE.m },
});
