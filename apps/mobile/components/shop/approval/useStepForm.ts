import { useStore } from '@tanstack/react-form';
import type { api, Input, Shop } from '@water/core';
import { useState } from 'react';
import type { z } from 'zod';
import { useAppForm } from '@/components/ui';
import { useShopSave, type NewPaper } from '@/hooks/shop/useShopSave';
import { APPROVAL } from './StepScreen';

/** A step's form, which keeps what is typed while the supplier is refetched around it. A new `paper` is sent with it. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- TanStack infers it
export function useStepForm<Typed>(
  shop: Shop,
  schema: z.ZodType<Input<typeof api.updateShop>, Typed>,
  initial: NoInfer<Typed>,
  paper?: NewPaper,
) {
  const [defaultValues] = useState<Typed>(initial);
  const form = useAppForm({
    defaultValues,
    validators: { onSubmit: schema },
    onSubmit: ({ value }): Promise<void> => save(schema.parse(value), paper),
  });
  const save = useShopSave(
    shop,
    useStore(form.store, (state) => !state.isDefaultValue) || paper !== undefined,
    APPROVAL,
  );
  return form;
}
