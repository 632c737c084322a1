/**
 * single: a repetition. double: within 5 points of the loss limit. long: the limit is reached.
 * low: slower than the target zone. target: the target repetitions are done.
 * restWarning: 10 s of rest are left. restOver: the rest is over.
 */
export type Cue = 'single' | 'double' | 'long' | 'low' | 'target' | 'restWarning' | 'restOver';
