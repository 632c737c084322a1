import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import FileUp from 'lucide-react-native/icons/file-up';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Blank, Button } from '@/components/ui';

export function NoAthletes(why: { searching: boolean; allArchived: boolean }): ReactElement {
  if (why.searching)
    return <Blank icon={SearchX} title="Nobody by that name" message="Try fewer letters." />;
  if (why.allArchived)
    return (
      <Blank
        icon={Archive}
        title="Everyone is archived"
        message="Add an athlete, or restore one from Archived."
      />
    );
  return (
    <Blank icon={Users} title="No athletes yet" message="Add yourself, or the people you coach.">
      <Button
        small
        kind="soft"
        icon={FileUp}
        label="Import a list"
        onPress={() => router.navigate('/roster-import')}
      />
    </Blank>
  );
}
