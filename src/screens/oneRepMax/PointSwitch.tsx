import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Tappable, Txt } from '@/components/ui';
import { formatVelocity } from '@/domain/format';
import type { Point } from '@/domain/strength/points';
import { formatMass } from '@/domain/units';
import { useSettings } from '@/state/useSettings';
import { CORNER, SPACE, useColours } from '@/theme';

interface PointSwitchProps {
  point: Point & { on: boolean };
  onPress: () => void;
}

/** One set of the scatter. It is struck through while it is switched off. */
export function PointSwitch({ point, onPress }: PointSwitchProps): ReactElement {
  const { wash, fieldEdge } = useColours();
  const { on } = point;
  const load = formatMass(point.loadKg, useSettings().massUnit);
  const velocity = `${formatVelocity(point.velocityMs)} m/s`;
  return (
    <Tappable
      role="checkbox"
      aria-checked={on}
      aria-label={`${load} at ${velocity}`}
      onPress={onPress}
      style={[
        styles.chip,
        on ? { backgroundColor: wash, borderColor: wash } : { borderColor: fieldEdge },
      ]}
    >
      <Txt type="strong" colour={on ? 'accent' : 'muted'} style={!on && styles.struck}>
        {load}
      </Txt>
      <Txt type="caption" colour="muted" style={!on && styles.struck}>
        {velocity}
      </Txt>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    paddingVertical: 6,
    paddingHorizontal: SPACE.xs,
    borderRadius: CORNER.chip,
    borderWidth: 1,
  },
  struck: { textDecorationLine: 'line-through' },
});
