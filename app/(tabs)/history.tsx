import type { ReactElement } from 'react';
import { Page } from '@/components/ui';
import { EncoderPill } from '@/screens/device/EncoderPill';

export default function HistoryRoute(): ReactElement {
  return (
    <Page tab title="History" actions={<EncoderPill />}>
      {null}
    </Page>
  );
}
