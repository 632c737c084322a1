import { BackendError, type BackendProblem } from '@/ports/backend';

const PROBLEMS: Record<string, BackendProblem> = {
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'unreachable',
  'auth/invalid-credential': 'wrongPassword',
  'auth/wrong-password': 'wrongPassword',
  'auth/user-not-found': 'wrongPassword',
  'auth/invalid-email': 'badEmail',
  'auth/email-already-in-use': 'emailTaken',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyTries',
  'auth/user-disabled': 'disabled',
  // A failed connection is "unknown" to Firestore and "internal" to a callable.
  unknown: 'unreachable',
  unavailable: 'unreachable',
  aborted: 'unreachable',
  'deadline-exceeded': 'unreachable',
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
};

export function codeOf(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

/** Waits a limited time for a Firebase call, and gives its everyday failures the app's names. */
export async function answerWithin<T>(limitMs: number, call: Promise<T>): Promise<T> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tooSlow = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new BackendError('unreachable')), limitMs);
  });
  try {
    return await Promise.race([call, tooSlow]);
  } catch (error) {
    const problem = PROBLEMS[codeOf(error)];
    throw problem ? new BackendError(problem) : error;
  } finally {
    clearTimeout(timer);
  }
}
