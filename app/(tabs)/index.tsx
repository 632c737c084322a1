import type { ReactElement } from 'react';
import { Page } from '@/components/ui';
import { EncoderPill } from '@/screens/device/EncoderPill';

export default function AthletesRoute(): ReactElement {
  return (
    <Page tab title="Athletes" actions={<EncoderPill />}>
      {null}
    </Page>
  );
}
