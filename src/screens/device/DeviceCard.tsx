import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { PHASES } from './linkWords';
import { Column, IconChip, Panel, Row, Txt, useAnnouncement } from '@/components/ui';
import type { Device } from '@/domain/encoder';
import { isSeeking, type LinkPhase } from '@/state/link/linkState';
import { useColours } from '@/theme';

export function DeviceCard({ device, phase }: { device: Device; phase: LinkPhase }): ReactElement {
  const { accent } = useColours();
  useAnnouncement(PHASES[phase].name);
  const ink = phase === 'connected' ? 'accent' : 'muted';
  return (
    <Panel>
      <Row>
        <IconChip icon={PHASES[phase].icon} size={48} colour={ink} />
        <Column grow>
          <Txt type="cardTitle" numberOfLines={2}>
            {device.name}
          </Txt>
          <Txt role="status" colour={ink}>
            {PHASES[phase].name}
          </Txt>
        </Column>
        {isSeeking(phase) && <ActivityIndicator aria-hidden color={accent} />}
      </Row>
    </Panel>
  );
}
