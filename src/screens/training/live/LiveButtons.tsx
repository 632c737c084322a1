import Circle from 'lucide-react-native/icons/circle';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Row, showToast, useTapShield } from '@/components/ui';
import type { Plan } from '@/domain/training/workout';
import { useLinkUp } from '@/state/link/useLinkUp';
import { useServices } from '@/state/services';
import { useTraining } from '@/state/training/useTraining';
import { SPACE } from '@/theme';

interface LiveButtonsProps {
  mode: Plan['mode'];
  /** The last repetition that counts. */
  newestId: string | undefined;
  scale: number;
}

export function LiveButtons({ mode, newestId, scale }: LiveButtonsProps): ReactElement {
  const { training } = useServices();
  const capturing = useTraining((state) => state.capturing);
  const linkUp = useLinkUp();
  useTapShield(`${capturing} ${newestId}`);
  const lab = mode === 'lab';
  const size = { minHeight: Math.max(50, 64 * scale) };

  const toggleCapture = (): void => {
    if (!capturing) return training.startCapture();
    const warning = training.stopCapture();
    if (warning) showToast(warning);
  };

  return (
    <Row wrap gap="s" style={styles.buttons}>
      {lab && (
        <Button
          label={capturing ? 'Stop' : 'Record'}
          icon={capturing ? Square : Circle}
          kind={capturing ? 'danger' : 'main'}
          disabled={!linkUp}
          onPress={toggleCapture}
          style={[size, styles.record]}
        />
      )}
      <Button
        kind="plain"
        label="Discard last rep"
        disabled={!newestId}
        onPress={() => newestId && training.choose(newestId, 'discard')}
        style={[size, styles.half]}
      />
      <Button
        kind={lab ? 'plain' : 'main'}
        label="End set"
        onPress={() => training.endSet()}
        style={[size, styles.half]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.m },
  record: { flexGrow: 1, flexBasis: 280 },
  half: { flexGrow: 1, flexBasis: 130, alignSelf: 'stretch', paddingHorizontal: SPACE.s },
});
