import type { ReactElement } from 'react';
import type { Obstacle } from './linkWords';
import { Button, Notice } from '@/components/ui';
import { useServices } from '@/state/services';

export function ObstacleNotice({ settings, ...words }: Obstacle): ReactElement {
  const { phone } = useServices();
  return (
    <Notice problem {...words}>
      {settings && (
        <Button
          small
          grow
          label="Open settings"
          onPress={() => phone.openSystemSettings(settings)}
        />
      )}
    </Notice>
  );
}
