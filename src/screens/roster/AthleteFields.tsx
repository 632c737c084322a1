import type { ReactElement } from 'react';
import type { AthleteForm } from './useAthleteForm';
import { FormField, Row } from '@/components/ui';
import { useSettings } from '@/state/useSettings';

interface AthleteFieldsProps {
  control: AthleteForm['control'];
  autoFocus: boolean;
}

/** Name, body mass and birth year. */
export function AthleteFields({ control, autoFocus }: AthleteFieldsProps): ReactElement {
  const { massUnit } = useSettings();
  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Name"
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Row>
        <FormField
          grow
          control={control}
          name="bodyMass"
          label="Body mass"
          hint="Optional"
          inputMode="decimal"
          unit={massUnit}
        />
        <FormField
          grow
          control={control}
          name="birthYear"
          label="Birth year"
          hint="Optional"
          inputMode="numeric"
        />
      </Row>
    </>
  );
}
