import type { ReactElement } from 'react';
import { Page } from '@/components/ui';
import { EncoderPill } from '@/screens/device/EncoderPill';

export default function SettingsRoute(): ReactElement {
  return (
    <Page tab title="Settings" actions={<EncoderPill />}>
      {null}
    </Page>
  );
}
