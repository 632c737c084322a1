import Check from 'lucide-react-native/icons/check';
import Equal from 'lucide-react-native/icons/equal';
import Target from 'lucide-react-native/icons/target';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { describeNextLoad, describeReadiness, NEEDS } from './adviceWords';
import { Button, Column, Icon, ItemRow, RowGroup, Txt } from '@/components/ui';
import type { Zone } from '@/domain/records';
import { loadKey } from '@/domain/strength/points';
import { formatMass } from '@/domain/units';
import { readAdvice } from '@/state/strength/advice';
import { useLogbook } from '@/state/useLogbook';
import { useSettings } from '@/state/useSettings';

interface RestAdviceProps {
  athleteId: string;
  exerciseId: string;
  sessionId: string;
  zone: Zone | null;
  /** The load that the next set has now. */
  loadKg: number;
  onUseLoad: (loadKg: number) => void;
}

const LEVEL_ICONS = { normal: Equal, faster: TrendingUp, slower: TrendingDown };

/** Today's readiness and the next load, for the rest screen. */
export function RestAdvice({
  athleteId,
  exerciseId,
  sessionId,
  zone,
  loadKg,
  onUseLoad,
}: RestAdviceProps): ReactElement | null {
  const { massUnit } = useSettings();
  const advice = useLogbook((logbook) =>
    readAdvice(logbook, { athleteId, exerciseId }, sessionId, zone),
  );
  if (!advice) return null;
  const { readiness, next } = advice;
  const needs = [readiness, next].filter((part) => typeof part === 'string');

  return (
    <Column gap="s" testID="advice">
      {needs.length < 2 && (
        <RowGroup>
          {typeof readiness !== 'string' && (
            <ItemRow
              icon={LEVEL_ICONS[readiness.level]}
              {...describeReadiness(readiness, massUnit)}
            />
          )}
          {typeof next !== 'string' && (
            <ItemRow
              icon={Target}
              title={`Suggested ${formatMass(next.loadKg, massUnit)}`}
              detail={describeNextLoad(next)}
              trailing={
                loadKey(next.loadKg) === loadKey(loadKg) ? (
                  <Icon icon={Check} colour="accent" />
                ) : (
                  <Button
                    small
                    kind="soft"
                    label="Use"
                    aria-label={`Use ${formatMass(next.loadKg, massUnit)}`}
                    onPress={() => onUseLoad(next.loadKg)}
                  />
                )
              }
            />
          )}
        </RowGroup>
      )}
      {needs[0] && (
        <Txt type="caption" colour="muted" centred>
          {NEEDS[needs[0]]}
        </Txt>
      )}
    </Column>
  );
}
