import { useState, type ReactElement } from 'react';
import { BodyMassSheet } from '../roster/BodyMassSheet';
import { useServices } from '@/state/services';

interface Request {
  exerciseId: string;
  athleteIds: readonly string[];
  proceed: () => void;
}

/** Before an exercise that moves the body, asks for any body mass that is missing. */
export function useBodyMassGate(): {
  sheet: ReactElement | null;
  check: (request: Request) => void;
} {
  const { logbook } = useServices();
  const [held, setHeld] = useState<Request | null>(null);

  const check = (request: Request): void => {
    const needed = logbook.exercises.get(request.exerciseId)?.includeBodyMass;
    const missing = request.athleteIds.some((id) => logbook.athletes.get(id)?.bodyMassKg === null);
    if (needed && missing) setHeld(request);
    else request.proceed();
  };

  const sheet = held && (
    <BodyMassSheet
      athleteIds={held.athleteIds}
      reason="Body mass is part of the load in this exercise, so force and power need it."
      onClose={() => setHeld(null)}
      onDone={() => {
        setHeld(null);
        held.proceed();
      }}
    />
  );
  return { sheet, check };
}
