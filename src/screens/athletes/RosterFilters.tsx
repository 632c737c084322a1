import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { Pill, PillStrip } from '@/components/ui';
import type { RosterFilter, RosterView } from '@/domain/roster/view';

interface RosterFiltersProps {
  view: RosterView<unknown>;
  onChange: (filter: RosterFilter) => void;
}

/** Absent until there is a group or an archived athlete. */
export function RosterFilters({ view, onChange }: RosterFiltersProps): ReactElement | null {
  const { filter, groups, hasArchived } = view;
  if (groups.length === 0 && !hasArchived) return null;
  return (
    <PillStrip>
      <Pill label="All" on={filter === 'all'} onPress={() => onChange('all')} />
      {groups.map((group) => {
        const on = typeof filter === 'object' && filter.group === group;
        return (
          <Pill
            key={group}
            label={group}
            on={on}
            onPress={() => onChange(on ? 'all' : { group })}
          />
        );
      })}
      {hasArchived && (
        <Pill
          icon={Archive}
          label="Archived"
          on={filter === 'archived'}
          onPress={() => onChange(filter === 'archived' ? 'all' : 'archived')}
        />
      )}
    </PillStrip>
  );
}
