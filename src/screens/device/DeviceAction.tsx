import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, goBack, Row, useNarrow } from '@/components/ui';
import { isSeeking } from '@/state/link/linkState';
import type { ScanState } from '@/state/link/scanner';
import { useLink } from '@/state/link/useLink';
import { useServices } from '@/state/services';

/** The Encoder screen's main button: the next step from wherever the link stands. */
export function DeviceAction({ scan, hasIds }: { scan: ScanState; hasIds: boolean }): ReactElement {
  const { link } = useServices();
  const { phase, device, radio } = useLink();
  const narrow = useNarrow();
  const kind = radio === null || radio === 'on' ? 'main' : 'plain';

  if (!hasIds) {
    return (
      <Button label="Enter identifiers" onPress={() => router.navigate('/device-identifiers')} />
    );
  }
  if (phase === 'connected') {
    return (
      <Row>
        <Button grow kind="plain" label="Disconnect" onPress={link.disconnect} />
        {!narrow && <Button grow label="Done" onPress={goBack} />}
      </Row>
    );
  }
  if (isSeeking(phase))
    return <Button kind="plain" label="Stop trying" onPress={link.disconnect} />;
  if (scan.phase === 'scanning') {
    return <Button kind="plain" label="Stop scanning" onPress={link.scanner.stop} />;
  }
  if (scan.phase === 'done') return <Button label="Scan again" onPress={link.scanner.start} />;
  if (device) return <Button kind={kind} label="Connect" onPress={link.retry} />;
  return <Button kind={kind} label="Scan for encoders" onPress={link.scanner.start} />;
}
