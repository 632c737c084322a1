import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { SettingsButton } from './SettingsButton';
import { obstacleOf, PHASE_NAMES } from './linkWords';
import { Button, ItemRow, Notice, Page, RowGroup } from '@/components/ui';
import { useLink } from '@/state/link/useLink';
import { useServices } from '@/state/services';

export function DeviceScreen(): ReactElement {
  const { link } = useServices();
  const state = useLink();
  const scan = useStore(link.scanner.store);
  const obstacle = obstacleOf(state);
  return (
    <Page
      title="Encoder"
      subtitle={PHASE_NAMES[state.phase]}
      footer={
        state.phase === 'connected' ? (
          <Button kind="plain" label="Disconnect" onPress={link.disconnect} />
        ) : (
          <Button label="Scan for encoders" onPress={link.scanner.start} />
        )
      }
    >
      {obstacle && <Notice {...obstacle}>{obstacle.inSettings && <SettingsButton />}</Notice>}
      {scan.nearby.length > 0 && (
        <RowGroup label="Nearby">
          {scan.nearby.map((encoder) => (
            <ItemRow key={encoder.id} title={encoder.name} onPress={() => link.connect(encoder)} />
          ))}
        </RowGroup>
      )}
    </Page>
  );
}
