import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { Button, FormField, Page, Txt, useLeaveGuard } from '@/components/ui';
import { encoderIdsSchema, type EncoderIds } from '@/domain/encoder';
import { useLink } from '@/state/link/useLink';
import { useServices } from '@/state/services';

/** A UUID is too long for one line of a phone, so the field wraps. */
const UUID_INPUT = {
  autoCapitalize: 'none',
  autoCorrect: false,
  multiline: true,
  submitBehavior: 'blurAndSubmit',
  style: { minHeight: 72 },
} as const;

export function IdentifiersScreen(): ReactElement {
  const { link } = useServices();
  const { enteredIds } = useLink();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(encoderIdsSchema),
    defaultValues: enteredIds ?? link.builtInIds ?? { serviceUuid: '', framesUuid: '' },
  });
  const { isDirty } = useFormState({ control });
  const leave = useLeaveGuard(isDirty);

  function save(ids: EncoderIds | null): void {
    if (isDirty || ids === null) link.enterIds(ids);
    leave();
  }

  return (
    <Page
      title="Bluetooth identifiers"
      footer={<Button label="Save" onPress={handleSubmit(save)} />}
    >
      <Txt colour="muted">
        These two UUIDs tell Tautline where an encoder sends its positions. They come from its
        maker: look in the manual, or ask.
      </Txt>
      <FormField
        control={control}
        name="serviceUuid"
        label="Service UUID"
        hint="The service that the encoder advertises."
        {...UUID_INPUT}
      />
      <FormField
        control={control}
        name="framesUuid"
        label="Characteristic UUID"
        hint="The characteristic that notifies time and position."
        {...UUID_INPUT}
      />
      {enteredIds && link.builtInIds && (
        <Button small kind="soft" label="Use the built-in identifiers" onPress={() => save(null)} />
      )}
    </Page>
  );
}
