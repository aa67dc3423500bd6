import { useStore } from '@tanstack/react-form';
import type { api, Input } from '@water/core';
import { useState } from 'react';
import type { z } from 'zod';
import { useAppForm } from '@/components/ui';
import { useShopSave } from '@/hooks/shop/useShopSave';
import { APPROVAL } from './StepScreen';

/** A step's form, which keeps what is typed while the supplier is refetched around it. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- TanStack infers it
export function useStepForm<Typed>(
  schema: z.ZodType<Input<typeof api.updateShop>, Typed>,
  initial: NoInfer<Typed>,
) {
  const [defaultValues] = useState<Typed>(initial);
  const form = useAppForm({
    defaultValues,
    validators: { onSubmit: schema },
    onSubmit: ({ value }): Promise<void> => save(schema.parse(value)),
  });
  const save = useShopSave(
    useStore(form.store, (state) => !state.isDefaultValue),
    APPROVAL,
  );
  return form;
}
