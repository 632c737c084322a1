import { createLogbook } from '@/data/logbook';
import type { Adapters } from '@/ports/adapters';
import { createAccount } from '@/state/account/account';
import { createEncoderLink } from '@/state/link/encoderLink';
import type { Services } from '@/state/services';

export function buildServices(adapters: Adapters): Services {
  const { storage, encoder, cues, files, phone, faults, backend } = adapters;
  const logbook = createLogbook({ storage, randomId: phone.randomId, faults });
  const link = createEncoderLink({ transport: encoder, logbook, phone, faults });
  const account = createAccount({ backend, logbook, phone, faults });
  return { cues, files, phone, faults, logbook, link, account };
}
