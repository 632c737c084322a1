export { answerOf } from './answers';
export { type EncoderOptions, sample, toFrames } from './encoder';
export { type Motion, pause, sequence, steadyRise, stroke } from './motion';
export { type Draw, seeded } from './random';
export { randomLift } from './randomLift';
export { repetition } from './repetition';
export { tiringSet } from './tiringSet';
