import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { AthleteFields } from './AthleteFields';
import { GroupsField } from './GroupsField';
import { useAthleteForm } from './useAthleteForm';
import { Button, FormField, Page, useLeaveGuard } from '@/components/ui';
import type { Athlete } from '@/domain/records';
import { groupsOf } from '@/domain/roster/groups';
import { MissingScreen } from '@/screens/shell/MissingScreen';
import { useServices } from '@/state/services';
import { useLogbook } from '@/state/useLogbook';

/** Adds an athlete, or edits the one with this id. */
export function AthleteFormScreen({ id }: { id?: string }): ReactElement {
  const athlete = useLogbook((logbook) => (id ? logbook.athletes.get(id) : null));
  return id && !athlete ? <MissingScreen what="athlete" /> : <ProfileForm athlete={athlete} />;
}

function ProfileForm({ athlete }: { athlete: Athlete | null }): ReactElement {
  const { athletes } = useServices().logbook;
  const groups = useLogbook((logbook) => groupsOf(logbook.athletes.list()).map(({ name }) => name));
  const form = useAthleteForm(athlete, groups);
  const { control, handleSubmit } = form;
  const { isDirty, dirtyFields, isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const leave = useLeaveGuard(isDirty);

  const save = handleSubmit((profile) => {
    if (athlete) {
      // The field shows a rounded mass, which must not replace the stored one.
      const { bodyMassKg } = dirtyFields.bodyMass ? profile : athlete;
      athletes.update(athlete.id, { ...profile, bodyMassKg });
    } else {
      athletes.add(profile);
    }
    leave();
  });

  return (
    <Page
      title={athlete ? 'Edit athlete' : 'New athlete'}
      footer={<Button label="Save" disabled={isSubmitting || isSubmitSuccessful} onPress={save} />}
    >
      <AthleteFields control={control} autoFocus={!athlete} />
      <GroupsField form={form} known={groups} />
      <FormField control={control} name="notes" label="Notes" hint="Optional" multiline />
    </Page>
  );
}
