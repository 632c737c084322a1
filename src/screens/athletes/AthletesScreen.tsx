import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AthleteList } from './AthleteList';
import { FirstRunCard } from './FirstRunCard';
import { NoAthletes } from './NoAthletes';
import { RosterFilters } from './RosterFilters';
import { SquadCard } from './SquadCard';
import { StartButton } from './StartButton';
import { Button, Column, Page, Row, SearchField, SquareButton } from '@/components/ui';
import { viewRoster, type RosterFilter } from '@/domain/roster/view';
import { searchByName } from '@/domain/search';
import { EncoderPill } from '@/screens/device/EncoderPill';
import { StorageNotice } from '@/screens/shell/StorageNotice';
import { ResumeNotice } from '@/screens/training/ResumeNotice';
import { useLogbook } from '@/state/useLogbook';
import { CORNER, SPACE } from '@/theme';

export function AthletesScreen(): ReactElement {
  const athletes = useLogbook((logbook) => logbook.athletes.list());
  const [query, setQuery] = useState('');
  const [wanted, setWanted] = useState<RosterFilter>('all');
  const view = viewRoster(athletes, wanted);
  const { filter, members } = view;
  const group = typeof filter === 'object' ? filter.group : undefined;
  const searching = athletes.length > 0 && query.trim() !== '';
  const hasTrained = athletes.some(({ lastSessionAt }) => lastSessionAt !== null);

  // No search or filter may hide the newcomers afterwards.
  const addBy = (route: '/athlete-form' | '/roster-import') => (): void => {
    setQuery('');
    setWanted('all');
    router.navigate(route);
  };
  const mainButton =
    members.length === 0 ? (
      <Button icon={Plus} label="Add athlete" onPress={addBy('/athlete-form')} />
    ) : (
      <StartButton group={group} athletes={group || members.length === 1 ? members : []} />
    );
  return (
    <Page
      tab
      list
      title="Athletes"
      actions={<EncoderPill />}
      footer={!searching && filter !== 'archived' && mainButton}
    >
      {athletes.length > 0 && (
        <Row gap="s" style={styles.tools}>
          <Column grow>
            <SearchField
              label="Search athletes"
              placeholder="Search"
              value={query}
              onChangeText={setQuery}
            />
          </Column>
          <SquareButton
            icon={FileUp}
            label="Import a list"
            style={styles.tool}
            onPress={addBy('/roster-import')}
          />
          <SquareButton
            icon={Plus}
            label="Add athlete"
            colour="accent"
            style={styles.tool}
            onPress={addBy('/athlete-form')}
          />
        </Row>
      )}
      <AthleteList
        // A search looks through everyone, so that nobody seems lost behind a filter.
        athletes={searching ? searchByName(athletes, query) : members}
        header={
          searching ? null : (
            <Column gap="m" style={styles.header}>
              <StorageNotice />
              <ResumeNotice />
              <RosterFilters view={view} onChange={setWanted} />
              {!hasTrained && <FirstRunCard hasAthlete={athletes.length > 0} />}
              {hasTrained && filter !== 'archived' && <SquadCard members={members} />}
            </Column>
          )
        }
        empty={<NoAthletes searching={searching} allArchived={view.hasArchived} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  tools: { alignItems: 'stretch', paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.s },
  tool: { width: 54, borderRadius: CORNER.field },
  header: { marginBottom: SPACE.m },
});
