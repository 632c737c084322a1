import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import {
  Blank,
  Button,
  Column,
  Icon,
  LIST_CONTENT,
  Page,
  Panel,
  Row,
  Tag,
  Txt,
} from '@/components/ui';
import { formatVelocity } from '@/domain/format';
import { HEADLINES } from '@/domain/headline';
import type { Exercise } from '@/domain/records';
import { activeExercises } from '@/state/lookups';
import { useLogbook } from '@/state/useLogbook';
import { SPACE } from '@/theme';

export function ExercisesScreen(): ReactElement {
  const exercises = useLogbook(activeExercises);
  const add = (
    <Button label="Add exercise" icon={Plus} onPress={() => router.navigate('/exercise-form')} />
  );

  if (exercises.length === 0) {
    return (
      <Page title="Exercises">
        <Blank
          icon={Dumbbell}
          title="No exercises yet"
          message="Add the lifts that you measure. Common ones come with their published velocity threshold."
        >
          {add}
        </Blank>
      </Page>
    );
  }
  return (
    <Page list title="Exercises" footer={add}>
      <FlatList
        data={exercises}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => <ExerciseCard exercise={item} />}
      />
    </Page>
  );
}

function ExerciseCard({ exercise }: { exercise: Exercise }): ReactElement {
  const { id, name, mvtMs, headline, includeBodyMass } = exercise;
  return (
    <Panel onPress={() => router.navigate({ pathname: '/exercise-form', params: { id } })}>
      <Row>
        <Column grow gap="s">
          <Txt type="cardTitle">{name}</Txt>
          <Row wrap gap="xs">
            <Tag label={`1RM at ${formatVelocity(mvtMs)} m/s`} />
            <Tag ink="text" ground="track" label={`${HEADLINES[headline].short} velocity`} />
            {includeBodyMass && <Tag ink="text" ground="track" label="Body mass counts" />}
          </Row>
        </Column>
        <Icon icon={ChevronRight} colour="muted" size={18} />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  list: { ...LIST_CONTENT, gap: SPACE.m },
});
