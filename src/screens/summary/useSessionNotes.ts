import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { showToast, useLeaveGuard } from '@/components/ui';
import { notesField } from '@/domain/fields';
import type { Session } from '@/domain/records';
import { useServices } from '@/state/services';

const schema = z.object({ notes: notesField });

interface SessionNotes {
  control: Control<z.infer<typeof schema>>;
  unsaved: boolean;
  /** Stores what was typed, then goes on. Notes that are refused get the focus instead. */
  save: (then?: () => void) => void;
}

export function useSessionNotes(session: Session): SessionNotes {
  const { logbook } = useServices();
  const { control, handleSubmit, reset } = useForm({
    // Notes that sync brings are shown, unless that would overwrite typing.
    values: { notes: session.notes },
    resetOptions: { keepDirtyValues: true },
    mode: 'onChange',
    resolver: zodResolver(schema),
  });
  const unsaved = useWatch({ control, name: 'notes' }) !== session.notes;
  useLeaveGuard(unsaved);

  function store(notes: string): void {
    logbook.sessions.saveNotes(session.id, notes);
    reset({ notes }, { keepDirtyValues: false });
    Keyboard.dismiss();
    showToast('Notes saved');
  }
  return {
    control,
    unsaved,
    save: (then) =>
      handleSubmit(({ notes }) => {
        if (unsaved) store(notes);
        then?.();
      })(),
  };
}
