import { createLogbook } from '@/data/logbook';
import type { Adapters } from '@/ports/adapters';
import { createAccount } from '@/state/account/account';
import { createEncoderLink } from '@/state/link/encoderLink';
import { retryWrites } from '@/state/retryWrites';
import type { Services } from '@/state/services';
import { Training } from '@/state/training/training';
import { isLifting } from '@/state/training/trainingState';

export function buildServices(adapters: Adapters): Services {
  const { storage, encoder, cues, files, phone, faults, restAlarm, backend } = adapters;
  const logbook = createLogbook({ storage, randomId: phone.randomId, faults });
  retryWrites(logbook, phone);
  const link = createEncoderLink({ transport: encoder, logbook, phone, faults });
  const account = createAccount({ backend, logbook, phone, faults });
  const training = new Training({ logbook, link, cues, restAlarm, phone });
  training.store.subscribe((state, before) => {
    const lifting = isLifting(state);
    const turned = lifting !== isLifting(before);
    const goesOn =
      state.capturing !== before.capturing || state.live?.reps.length !== before.live?.reps.length;
    if (turned || goesOn) account.holdSync(lifting);
    if (turned && lifting) link.resume();
  });
  return { cues, files, phone, faults, logbook, link, account, training };
}
