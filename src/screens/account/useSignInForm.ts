import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState, type Control } from 'react-hook-form';
import { z } from 'zod';
import { PROBLEM_WORDS } from './problemWords';
import { useAccountActions } from '@/state/account/useAccount';

const SHORTEST_PASSWORD = 8;
export const PASSWORD_RULE = `Use at least ${SHORTEST_PASSWORD} characters.`;

const email = z.string().trim().pipe(z.email(PROBLEM_WORDS.badEmail.message));
export const knownPassword = z.string().min(1, 'Enter your password.');

const SCHEMAS = {
  signIn: z.object({ email, password: knownPassword }),
  create: z.object({ email, password: z.string().min(SHORTEST_PASSWORD, PASSWORD_RULE) }),
  resetPassword: z.object({ email, password: z.string() }),
};

export type Purpose = keyof typeof SCHEMAS;
type Credentials = z.infer<(typeof SCHEMAS)[Purpose]>;

interface SignInForm {
  control: Control<Credentials>;
  purpose: Purpose;
  busy: boolean;
  /** A failure that belongs to neither field. */
  failure: string | undefined;
  resetSentTo: string | null;
  choose(purpose: Purpose): void;
  focusPassword(): void;
  submit(): Promise<void>;
}

export function useSignInForm(): SignInForm {
  const actions = useAccountActions();
  const [purpose, setPurpose] = useState<Purpose>('signIn');
  const [resetSentTo, setResetSentTo] = useState<string | null>(null);
  const { control, handleSubmit, setError, clearErrors, setFocus } = useForm<Credentials>({
    defaultValues: { email: '', password: '' },
    resolver: zodResolver(SCHEMAS[purpose]),
  });
  const { isSubmitting, errors } = useFormState({ control });

  function choose(next: Purpose): void {
    clearErrors();
    setResetSentTo(null);
    setPurpose(next);
  }

  async function send(given: Credentials): Promise<void> {
    const problem = await actions[purpose](given.email, given.password);
    if (problem) {
      const { field = 'root', message } = PROBLEM_WORDS[problem];
      setError(field, { message });
    } else if (purpose === 'resetPassword') {
      setPurpose('signIn');
      setResetSentTo(given.email);
    }
  }

  return {
    control,
    purpose,
    busy: isSubmitting,
    failure: errors.root?.message,
    resetSentTo,
    choose,
    focusPassword: () => setFocus('password'),
    submit: async () => {
      if (!isSubmitting) await handleSubmit(send)();
    },
  };
}
