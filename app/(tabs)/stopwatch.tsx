import type { ReactElement } from 'react';
import { Page } from '@/components/ui';
import { EncoderPill } from '@/screens/device/EncoderPill';

export default function StopwatchRoute(): ReactElement {
  return (
    <Page tab title="Stopwatch" actions={<EncoderPill />}>
      {null}
    </Page>
  );
}
