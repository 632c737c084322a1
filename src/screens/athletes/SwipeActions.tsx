import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAthleteActions } from './useAthleteActions';
import { Icon, Row, Tappable, Txt, type Glyph } from '@/components/ui';
import type { Athlete } from '@/domain/records';
import { CORNER, SPACE, useColours } from '@/theme';

const ACTION_WIDTH = 76;
export const SWIPE_WIDTH = 2 * (ACTION_WIDTH + SPACE.s);

interface SwipeActionsProps {
  athlete: Athlete;
  onChosen: () => void;
}

/** The buttons that a swipe uncovers. Athlete detail has the same two. */
export function SwipeActions({ athlete, onChosen }: SwipeActionsProps): ReactElement {
  const { toggleArchived, askToDelete } = useAthleteActions(athlete);
  const choose = (act: () => unknown) => (): void => {
    onChosen();
    act();
  };
  return (
    <Row gap="s" grow style={styles.actions}>
      <Action
        icon={athlete.archived ? ArchiveRestore : Archive}
        label={athlete.archived ? 'Restore' : 'Archive'}
        onPress={choose(toggleArchived)}
      />
      <Action danger icon={Trash} label="Delete" onPress={choose(askToDelete)} />
    </Row>
  );
}

interface ActionProps {
  icon: Glyph;
  label: string;
  danger?: boolean;
  onPress: () => void;
}

function Action({ icon, label, danger, onPress }: ActionProps): ReactElement {
  const { dangerFill, track } = useColours();
  const ink = danger ? 'onFill' : 'text';
  return (
    <Tappable
      onPress={onPress}
      style={[styles.action, { backgroundColor: danger ? dangerFill : track }]}
    >
      <Icon icon={icon} colour={ink} />
      <Txt type="caption" colour={ink} maxFontSizeMultiplier={1.3}>
        {label}
      </Txt>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'stretch', justifyContent: 'flex-end' },
  action: {
    width: ACTION_WIDTH,
    gap: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.card,
  },
});
