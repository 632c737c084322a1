import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ChoiceList, Pill, Sheet } from '@/components/ui';
import { useLogbook } from '@/state/useLogbook';

const WORDS = {
  athletes: { title: 'Athlete', all: 'All athletes' },
  exercises: { title: 'Exercise', all: 'All exercises' },
};
/** No record has this id. */
const ALL = '*';

interface FilterPillProps {
  of: keyof typeof WORDS;
  chosen: { id: string; name: string } | null;
  onChange: (id: string | undefined) => void;
}

/** Narrows History to one athlete or one exercise. */
export function FilterPill({ of, chosen, onChange }: FilterPillProps): ReactElement {
  const [open, setOpen] = useState(false);
  const { title, all } = WORDS[of];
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
        <Sheet list title={title} onClose={() => setOpen(false)}>
          <ChoiceList
            choices={[{ id: ALL, name: all }, ...records]}
            chosen={[chosen?.id ?? ALL]}
            onPress={(id) => {
              setOpen(false);
              onChange(id === ALL ? undefined : id);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: { flexShrink: 1 },
});
