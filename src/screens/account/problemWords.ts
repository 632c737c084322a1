import type { Problem } from '@/state/account/accountState';

interface Words {
  message: string;
  /** The field to show it beside. */
  field?: 'email' | 'password';
}

export const PROBLEM_WORDS: Record<Problem, Words> = {
  unreachable: { message: 'The server did not answer. Check your connection and try again.' },
  wrongPassword: { field: 'password', message: 'The email and password do not match.' },
  badEmail: { field: 'email', message: 'Enter an email address, such as name@example.com.' },
  emailTaken: { field: 'email', message: 'This email has an account already. Sign in instead.' },
  weakPassword: {
    field: 'password',
    message: 'Choose a longer password, with capitals, digits and symbols.',
  },
  tooManyTries: { message: 'There have been too many tries. Wait a few minutes and try again.' },
  disabled: { message: 'This account has been disabled.' },
  storageFull: { message: 'This phone’s storage is full. Free some space and try again.' },
  unexpected: { message: 'Something went wrong. Try again later.' },
};
