import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Txt } from '@/components/ui';
import type { Phase } from '@/domain/curves';
import { useColours, type ColourRole } from '@/theme';

export const PHASE_SHADES: Record<Phase['name'], { role: ColourRole; opacity: number }> = {
  Lowering: { role: 'muted', opacity: 0.1 },
  Propulsive: { role: 'accent', opacity: 0.2 },
  Braking: { role: 'muted', opacity: 0.4 },
};

export function PhaseLegend({ phases }: { phases: readonly Phase[] }): ReactElement {
  const colours = useColours();
  return (
    <Row wrap style={styles.legend}>
      {phases.map(({ name }) => {
        const { role, opacity } = PHASE_SHADES[name];
        return (
          <Row key={name} gap="xs">
            <View style={[styles.swatch, { backgroundColor: colours[role], opacity }]} />
            <Txt type="caption" colour="muted">
              {name}
            </Txt>
          </Row>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center' },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
