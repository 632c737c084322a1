import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { ItemRow, Row, RowGroup, Sheet, SquareButton } from '@/components/ui';
import { countOf, formatSeconds } from '@/domain/format';
import { secondsRested, withoutLifter, withTurn, type Workout } from '@/domain/training/workout';
import { formatMass } from '@/domain/units';
import { useServices } from '@/state/services';
import type { Turn } from '@/state/training/useLineUp';
import { useNow } from '@/state/useNow';
import { useSettings } from '@/state/useSettings';

/** Those who lift after the next athlete, in order, with how long each has rested. */
export function Queue({ waiting }: { waiting: readonly Turn[] }): ReactElement {
  const { training } = useServices();
  const { massUnit } = useSettings();
  const now = useNow(250);
  const [openId, setOpenId] = useState<string | null>(null);
  const opened = waiting.find(({ athleteId }) => athleteId === openId);

  return (
    <>
      <RowGroup label="Then">
        {waiting.map(({ athleteId, name, loadKg, restingSince, sets }) => (
          <ItemRow
            key={athleteId}
            testID="waiting"
            title={name}
            detail={[
              restingSince === null
                ? 'Ready'
                : `Rested ${formatSeconds(secondsRested(restingSince, now))}`,
              formatMass(loadKg, massUnit),
              countOf(sets.length, 'set'),
            ].join(' · ')}
            trailing={
              <Row gap="s">
                <SquareButton
                  icon={Ellipsis}
                  label={`More for ${name}`}
                  onPress={() => setOpenId(athleteId)}
                />
                <SquareButton
                  icon={Play}
                  colour="accent"
                  label={`Start ${name} now`}
                  onPress={() => training.startSet(athleteId)}
                />
              </Row>
            }
          />
        ))}
      </RowGroup>
      {opened && (
        <TurnSheet
          turn={opened}
          place={waiting.indexOf(opened) + 1}
          last={opened === waiting.at(-1)}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
}

interface TurnSheetProps {
  turn: Turn;
  place: number;
  last: boolean;
  onClose: () => void;
}

function TurnSheet({
  turn: { athleteId, name },
  place,
  last,
  onClose,
}: TurnSheetProps): ReactElement {
  const { training } = useServices();
  const apply = (change: (workout: Workout) => Workout): void => {
    training.change(change);
    onClose();
  };
  const moveTo = (to: number): void => apply((workout) => withTurn(workout, athleteId, to));
  return (
    <Sheet title={name} onClose={onClose}>
      <RowGroup>
        <ItemRow icon={ArrowUpToLine} title="Go next" trailing={null} onPress={() => moveTo(0)} />
        {place > 1 && (
          <ItemRow
            icon={ArrowUp}
            title="Move up"
            trailing={null}
            onPress={() => moveTo(place - 1)}
          />
        )}
        {!last && (
          <ItemRow
            icon={ArrowDown}
            title="Move down"
            trailing={null}
            onPress={() => moveTo(place + 1)}
          />
        )}
        <ItemRow
          icon={LogOut}
          title="Leave the rotation"
          detail="Their sets are kept."
          trailing={null}
          onPress={() => apply((workout) => withoutLifter(workout, athleteId))}
        />
      </RowGroup>
    </Sheet>
  );
}
