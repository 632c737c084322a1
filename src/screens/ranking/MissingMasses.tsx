import { useState, type ReactElement } from 'react';
import { Button, Notice } from '@/components/ui';
import { countOf } from '@/domain/format';
import { BodyMassSheet } from '@/screens/roster/BodyMassSheet';

/** Asks for the body masses without which some athletes cannot be ranked. */
export function MissingMasses({ athleteIds }: { athleteIds: readonly string[] }): ReactElement {
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  return (
    <>
      <Notice
        title={`No body mass for ${countOf(athleteIds.length, 'athlete')}`}
        message="They are ranked once it is entered."
      >
        <Button small label="Enter body mass" onPress={() => setAsking(true)} />
      </Notice>
      {asking && (
        <BodyMassSheet
          optional
          athleteIds={athleteIds}
          reason="This ranking divides each athlete’s result by their body mass."
          onDone={close}
          onClose={close}
        />
      )}
    </>
  );
}
