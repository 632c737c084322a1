import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { AthleteForm } from './useAthleteForm';
import { FormField, Labelled, Pill, Row, SquareButton } from '@/components/ui';
import { nameField } from '@/domain/fields';
import { createGroupSpeller } from '@/domain/roster/groups';
import { toggleAll } from '@/domain/toggleAll';

/** The squad's groups to tick, and a field for a new one. */
export function GroupsField({ form, known }: { form: AthleteForm; known: string[] }): ReactElement {
  const { control, getValues, resetField, setError } = form;
  const {
    field: { value: chosen, onChange },
  } = useController({ control, name: 'groups' });
  const offered = [...new Set([...known, ...chosen])];

  const addTyped = (): void => {
    const typed = nameField.safeParse(getValues('newGroup'));
    if (!typed.success) {
      setError('newGroup', { message: typed.error.issues[0]?.message }, { shouldFocus: true });
      return;
    }
    onChange(createGroupSpeller(offered)([...chosen, typed.data]));
    resetField('newGroup');
  };

  return (
    <>
      {offered.length > 0 && (
        <Labelled label="Groups">
          <Row wrap gap="s">
            {offered.map((group) => (
              <Pill
                key={group}
                label={group}
                on={chosen.includes(group)}
                onPress={() => onChange(toggleAll(chosen, [group]))}
              />
            ))}
          </Row>
        </Labelled>
      )}
      <FormField
        control={control}
        name="newGroup"
        label="New group"
        hint="Optional. A team or class, to pick with one tap."
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={addTyped}
        beside={<SquareButton icon={Plus} label="Add group" colour="accent" onPress={addTyped} />}
      />
    </>
  );
}
