import type { Exercise } from './records';

/** For each choice of headline velocity: its names, and where a repetition and a set keep it. */
export const HEADLINES = {
  propulsive: {
    short: 'Propulsive',
    label: 'Mean propulsive velocity',
    ofRep: 'meanPropVelMs',
    ofSet: 'bestMpvMs',
  },
  mean: { short: 'Mean', label: 'Mean velocity', ofRep: 'meanVelMs', ofSet: 'bestMeanVelMs' },
  peak: { short: 'Peak', label: 'Peak velocity', ofRep: 'peakVelMs', ofSet: 'bestPeakVelMs' },
} as const satisfies Record<Exercise['headline'], object>;
