import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { Pill, PillStrip } from '@/components/ui';
import { liftsStartingWith } from '@/domain/commonLifts';
import { namesake } from '@/domain/exerciseForm';
import type { Exercise } from '@/domain/records';
import { searchByName } from '@/domain/search';

interface LiftSuggestionsProps {
  typed: string;
  exercises: readonly Exercise[];
  onPick: (name: string) => void;
}

/** The names that the typing could end in: retired exercises, and common lifts not yet added. */
export function LiftSuggestions({
  typed,
  exercises,
  onPick,
}: LiftSuggestionsProps): ReactElement | null {
  const retired = searchByName(exercises, typed).filter((exercise) => exercise.retired);
  const common = liftsStartingWith(typed).filter((lift) => !namesake(lift.name, exercises));
  const suggestions = [...retired, ...common].filter(({ name }) => name !== typed.trim());
  if (suggestions.length === 0) return null;
  return (
    <PillStrip>
      {suggestions.map((suggestion) => (
        <Pill
          key={'id' in suggestion ? suggestion.id : suggestion.name}
          label={suggestion.name}
          icon={'id' in suggestion ? RotateCcw : undefined}
          onPress={() => onPick(suggestion.name)}
        />
      ))}
    </PillStrip>
  );
}
