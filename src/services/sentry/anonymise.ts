import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

/** Any message may quote what a user typed, so only these words of it are sent. */
const PLAIN_WORDS = new Set(
  `a already an and answer argument array be bluetooth but call callable called can cannot closed
   component connected connection convert could create defined denied depth device did disk does
   encoder ended error exceeded exist expected failed file found frames full function given has
   hooks identifiers in input insufficient invalid is iterable json left length maximum memory
   method missing native network no not nothing null number object of offline on open or out parse
   permission permissions property range read record rejected render rendered request send sends
   size space stack string the time timed to token type undefined under unexpected update value was
   write`.split(/\s+/),
);
const ERROR_CLASS = /^[A-Za-z]*(Error|Exception|Rejection)$/;
const ERROR_CODE = /^[\w/-]{1,64}$/;

function plainWordsOf(message: string): string {
  return message
    .split(/\s+/)
    .map((word) => (PLAIN_WORDS.has(word.toLowerCase().replace(/[.,:]$/, '')) ? word : '…'))
    .filter((word, place, words) => word !== '…' || words[place - 1] !== '…')
    .join(' ');
}

/** A stack begins with the message, and a line of that can be mistaken for a frame. */
function anonymiseFrame(frame: StackFrame, message: string): StackFrame {
  const unlessQuoted = (text = ''): string | undefined =>
    message.includes(text.replace(/^.*\//, '')) ? undefined : text;
  const { lineno, colno, in_app, platform } = frame;
  const names = { filename: unlessQuoted(frame.filename), function: unlessQuoted(frame.function) };
  return { ...names, lineno, colno, in_app, platform };
}

function anonymiseException({
  type = '',
  value = '',
  mechanism,
  stacktrace,
}: Exception): Exception {
  return {
    type: ERROR_CLASS.test(type) ? type : 'Error',
    value: plainWordsOf(value),
    mechanism: mechanism && { ...mechanism, data: undefined },
    stacktrace: stacktrace && {
      frames: stacktrace.frames
        ?.filter(({ lineno, colno }) => !value.includes(`${lineno}:${colno}`))
        .map((frame) => anonymiseFrame(frame, value)),
    },
  };
}

function codeOf(error: unknown): string | undefined {
  const code = error instanceof Error && 'code' in error ? String(error.code) : '';
  return ERROR_CODE.test(code) ? code : undefined;
}

/** Builds the report anew from the fields named here, so nothing else that the SDK gathered is sent. */
export function anonymise(event: ErrorEvent, hint: { originalException?: unknown }): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, environment, sdk, debug_meta } =
    event;
  const { area = 'unhandled', system, model } = event.tags ?? {};
  return {
    ...{ type, event_id, timestamp, level, platform, release, environment, sdk, debug_meta },
    tags: { area, system, model, code: codeOf(hint.originalException) },
    exception: { values: event.exception?.values?.map(anonymiseException) },
  };
}
