import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { useServices } from '@/state/services';

export function SettingsButton(): ReactElement {
  const { phone } = useServices();
  return <Button small grow label="Open settings" onPress={() => phone.openSystemSettings()} />;
}
