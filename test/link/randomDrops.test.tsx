import { SCRIPTED } from '../../dev/encoder/scriptedEncoder';
import { openGym } from '../../dev/gym';
import { pause, repetition, sample, seeded, sequence } from '../../dev/lifts';
import { createMemoryLogbook } from '../../dev/storage/memoryLogbook';
import { pass, RIGS } from './support/rigs';
import { createEncoderLink } from '@/state/link/encoderLink';

const DROPS = 200;
const DROPS_A_SET = 5;
const STILL = pause(0.4);

/** Squats as samples, with the places at which the bar leaves the bottom and reaches the top. */
const SQUATS = [0.4, 0.55, 0.7, 0.85, 1].map((mpvMs) => {
  const trace = sample(
    sequence(STILL, repetition({ mpvMs, distanceM: 0.5, lowerFirst: true }), STILL),
  );
  const riseFrom = trace.posUm.lastIndexOf(-500_000);
  const riseTo = trace.posUm.findIndex((um, at, all) => at > riseFrom && all[at + 1] <= um);
  return { mpvMs, trace, riseFrom, riseTo };
});

/** Counts the listeners that are added through these methods and not removed again. */
function countListeners(transport) {
  const held = new Set();
  for (const name of ['onRadio', 'onFrame', 'onBattery', 'onFirmware', 'onDisconnect']) {
    const subscribe = transport[name];
    transport[name] = (listener) => {
      const stop = subscribe(listener);
      held.add(stop);
      return () => (held.delete(stop), stop());
    };
  }
  return held;
}

it.each(RIGS)(
  '200 random drops lose no finished repetition, add no false one and leak nothing, over $name',
  async ({ build }) => {
    const draw = seeded(4);
    const pick = (from: number, to: number) => Math.floor(draw(from, to));
    const { transport, encoder, heldOpen } = build();
    const listeners = countListeners(transport);
    const logbook = createMemoryLogbook();
    const phone = { onForeground: () => () => {} };
    const link = createEncoderLink({ transport, logbook, phone, faults: { report: () => {} } });
    const listenersAtLaunch = listeners.size;
    const gym = openGym({ logbook, link });

    const send = ({ tMs, posUm }, from?: number, to?: number) =>
      encoder.play({ tMs: tMs.slice(from, to), posUm: posUm.slice(from, to) }, { atOnce: true });
    async function reach(phase: string) {
      for (let ms = 0; link.store.getState().phase !== phase && ms < 5000; ms += 250)
        await pass(250);
      expect(link.store.getState().phase).toBe(phase);
    }
    const mishaps = [
      { begin: encoder.drop },
      { begin: encoder.restart },
      { begin: encoder.mute },
      { begin: () => encoder.setInRange(false), end: () => encoder.setInRange(true) },
      { begin: () => encoder.setRadio(false), end: () => encoder.setRadio(true) },
    ];

    link.connect(SCRIPTED);
    await reach('connected');
    for (let set = 0; set < DROPS / DROPS_A_SET; set += 1) {
      gym.begin();
      const finished = [];
      for (let drop = 0; drop < DROPS_A_SET; drop += 1) {
        const whole = SQUATS[pick(0, SQUATS.length)];
        await send(whole.trace);
        finished.push(whole.mpvMs);

        // The outage falls before the rise, after it, or across some of it. Only that last spoils it.
        const { mpvMs, trace, riseFrom, riseTo } = SQUATS[pick(0, SQUATS.length)];
        const last = trace.tMs.length - 1;
        const within = pick(riseFrom + 10, riseTo - 10);
        const outage = [
          { from: pick(1, 60), to: pick(60, riseFrom - 25), spoils: false },
          { from: pick(riseTo + 20, last), to: last, spoils: false },
          { from: within, to: pick(within, last), spoils: true },
          { from: pick(1, within), to: within, spoils: true },
        ][pick(0, 4)];
        const mishap = mishaps[pick(0, mishaps.length)];

        await send(trace, 0, outage.from + 1);
        mishap.begin();
        await reach('reconnecting');
        await send(trace, outage.from, outage.to + 1);
        // Frames go on from the moment that the link is back, so that the bar is found moving.
        const stopWaiting = link.store.subscribe(({ phase }) => {
          if (phase !== 'connected') return;
          stopWaiting();
          void Promise.resolve().then(() => send(trace, outage.to));
        });
        if (mishap.end) await pass(draw() < 0.1 ? 25_000 : 1000).then(mishap.end);
        await reach('connected');
        if (!outage.spoils) finished.push(mpvMs);
      }
      const { reps } = gym.training.store.getState().live;
      expect(reps.map((rep) => [rep.meanPropVelMs, rep.discarded])).toEqual(
        finished.map((mpvMs) => [expect.closeTo(mpvMs, 1), false]),
      );
    }

    gym.training.finish();
    link.disconnect();
    await pass();
    expect(jest.getTimerCount()).toBe(0);
    expect(listeners.size).toBe(listenersAtLaunch);
    expect(heldOpen()).toBe(0);
  },
);
