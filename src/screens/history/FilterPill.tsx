import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ChoiceSheet, Pill } from '@/components/ui';
import { useLogbook } from '@/state/useLogbook';

const WORDS = {
  athletes: { title: 'Athlete', all: 'All athletes' },
  exercises: { title: 'Exercise', all: 'All exercises' },
};
/** No record has this id. */
const ALL = '*';

interface FilterPillProps {
  of: keyof typeof WORDS;
  chosenId: string | undefined;
  onChange: (id: string | undefined) => void;
}

/** Narrows a list of sessions to one athlete or one exercise. */
export function FilterPill({ of, chosenId, onChange }: FilterPillProps): ReactElement {
  const [open, setOpen] = useState(false);
  const { title, all } = WORDS[of];
  const chosen = useLogbook((logbook) => (chosenId ? logbook[of].get(chosenId) : null));
  const records = useLogbook((logbook) => (open ? logbook[of].list() : []));
  const label = chosen?.name ?? all;
  return (
    <>
      <Pill
        role="button"
        aria-label={`${title}: ${label}`}
        aria-checked={undefined}
        icon={ChevronDown}
        label={label}
        on={chosen !== null}
        onPress={() => setOpen(true)}
        style={styles.pill}
      />
      {open && (
        <ChoiceSheet
          title={title}
          choices={[{ id: ALL, name: all }, ...records]}
          chosenId={chosen?.id ?? ALL}
          onChoose={(id) => onChange(id === ALL ? undefined : id)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%' },
});
