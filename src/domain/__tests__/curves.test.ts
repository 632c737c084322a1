import { pause, repetition, sample, sequence, toFrames } from '../../../dev/lifts';
import { axisRange, curvePair, formatReading, repCurves, SIGNALS, VELOCITY } from '../curves';
import type { Repetition } from '../records';
import { MovementTracker, type Movement } from '@/kinematics';

const MASS_KG = 60;

function squat({ mpvMs = 1.2, rateHz = 100, waitS = 0.5 } = {}) {
  const lift = repetition({ mpvMs, distanceM: 0.5, lowerFirst: true });
  const all = sample(sequence(pause(waitS), lift, pause(waitS)), { rateHz });
  const found: Movement[] = [];
  new MovementTracker((movement) => found.push(movement)).feed(toFrames(all));
  const { measures, trace, ...movement } = found.at(-1)!;
  return { rep: { ...measures, ...movement } as unknown as Repetition, trace, all };
}

describe('the curves of a repetition', () => {
  it.each([100, 1000])('peak at the stored figures at %i Hz', (rateHz) => {
    const { rep, trace } = squat({ rateHz });
    const peakOf = (label: string) => {
      const signal = SIGNALS.find((one) => one.label === label)!;
      const pair = curvePair(repCurves(rep, trace, false)!, signal, MASS_KG);
      return pair.signal[pair.peakAt]!.value;
    };
    expect(peakOf('Velocity')).toBeCloseTo(rep.peakVelMs, 3);
    expect(peakOf('Acceleration')).toBeCloseTo(rep.peakAccelMs2, 2);
    expect(peakOf('Power')).toBeCloseTo(rep.peakPowerWPerKg * MASS_KG, 1);
  });

  it('stay within 2 mm of the sampled position, before, during and after the lift', () => {
    const { rep, trace } = squat({ rateHz: 1000 });
    const sampledM = (timeS: number) =>
      trace.posUm[trace.tMs.indexOf(Math.round(rep.startMs + timeS * 1000))]! / 1e6;
    const { position } = curvePair(repCurves(rep, trace, false)!, VELOCITY, MASS_KG);
    const errors = position.map(({ timeS, value }) =>
      Math.abs(value - (sampledM(timeS) - sampledM(0))),
    );
    expect(position[0]!.value).toBeCloseTo(0.5, 2);
    expect(Math.max(...errors)).toBeLessThan(0.002);
  });

  it('do not magnify the noise of a bar at rest', () => {
    const noise = [
      { timeS: 0, value: 0.0001 },
      { timeS: 1, value: 0.0003 },
    ];
    expect(axisRange(noise, VELOCITY)).toEqual([0, 0.2]);
  });

  it('have a braking part only when the bar was slowed faster than gravity', () => {
    const phasesAt = (mpvMs: number) => {
      const { rep, trace } = squat({ mpvMs });
      return repCurves(rep, trace, false)!.phases.map(({ name }) => name);
    };
    expect(phasesAt(1.2)).toEqual(['Lowering', 'Propulsive', 'Braking']);
    expect(phasesAt(0.4)).toEqual(['Lowering', 'Propulsive']);
  });

  it('leave out the waiting of a long capture, and keep its peak when it is shown whole', () => {
    const { rep, all } = squat({ rateHz: 1000, waitS: 20 });
    const [close, whole] = [false, true].map((shown) =>
      curvePair(repCurves(rep, all, shown)!, VELOCITY, MASS_KG),
    );
    expect(close!.signal.at(-1)!.timeS).toBeCloseTo(rep.durationS + 0.3, 1);
    expect(whole!.signal.at(-1)!.timeS).toBeGreaterThan(20);
    expect(whole!.signal.length).toBeLessThan(410);
    for (const { signal, peakAt } of [close!, whole!]) {
      expect(signal[peakAt]!.value).toBeCloseTo(rep.peakVelMs, 3);
    }
  });

  it('start at the lift when the bar rested long after it was lowered', () => {
    const { rep, all } = squat({ waitS: 10 });
    const rested = { ...rep, lowering: { ...rep.lowering!, pauseS: 6 } };
    const { curves, phases } = repCurves(rested, all, false)!;
    expect(curves.timeS[0]).toBeCloseTo(-0.3, 1);
    expect(phases[0]!.name).toBe('Propulsive');
    expect(repCurves(rested, all, true)!.phases[0]).toMatchObject({ name: 'Lowering', toS: -6 });
  });

  it('are not drawn from a single sample', () => {
    const trace = { tMs: Int32Array.of(0), posUm: Int32Array.of(0) };
    expect(repCurves(squat().rep, trace, false)).toBeNull();
  });

  it('never read as minus zero', () => {
    expect(formatReading(-0.001, VELOCITY)).toBe('0.00 m/s');
    expect(formatReading(-0.5, VELOCITY)).toBe('-0.50 m/s');
  });
});
