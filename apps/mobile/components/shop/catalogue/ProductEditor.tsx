import { useStore } from '@tanstack/react-form';
import { formatPaise, limits, productKinds, type Product } from '@water/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ChoiceGroup, Screen, StackHeader, useAppForm } from '@/components/ui';
import { useGoBack } from '@/hooks/screen/useGoBack';
import { useLeaveGuard } from '@/hooks/screen/useLeaveGuard';
import { useProductSave } from '@/hooks/shop/useProductSave';
import { useScheduleWarning } from '@/hooks/shop/useScheduleWarning';
import { confirm } from '@/services/feedback/dialogs';
import { toast } from '@/services/feedback/toast';
import { useDeleteProductMutation } from '@/store/api/catalogue';
import { productName } from '@/utils/orders';
import { productDraft, productForm, typedStock } from '@/utils/product-form';
import { StockClashNotice } from './StockClashNotice';

const CATALOGUE = '/shop/catalogue';

function DeleteButton({
  product,
  onDeleted,
}: {
  product: Product;
  onDeleted: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [remove, { isLoading }] = useDeleteProductMutation();
  const mayTouchSchedules = useScheduleWarning();
  const ask = async (): Promise<void> => {
    if (!(await mayTouchSchedules({ productId: product.id }))) return;
    const sure = await confirm({
      title: t('catalogue.remove.title', { name: productName(product) }),
      message: t('catalogue.remove.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (sure && (await remove({ id: product.id })).data) onDeleted();
  };
  return (
    <Button
      variant="dangerOutline"
      icon="trash-outline"
      label={t('catalogue.remove.button')}
      busy={isLoading}
      onPress={ask}
    />
  );
}

/** Without a `product`, it adds one. */
export function ProductEditor({ product }: { product?: Product }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack(CATALOGUE);
  const [defaultValues] = useState(() => productDraft(product));
  const { save, clash, acceptStock } = useProductSave(product);
  const form = useAppForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validators: { onSubmit: productForm },
    async onSubmit({ value }): Promise<void> {
      if (!(await save(productForm.parse(value)))) return;
      toast.success(t('catalogue.saved'));
      leave();
    },
  });
  const kind = useStore(form.store, ({ values }) => values.kind);
  const stock = useStore(form.store, ({ values }) => typedStock.safeParse(values.inStock).data);
  const allowLeaving = useLeaveGuard(useStore(form.store, (state) => !state.isDefaultValue));
  function leave(): void {
    allowLeaving();
    goBack();
  }
  function saveWithStock(inStock: number): Promise<void> {
    acceptStock();
    form.setFieldValue('inStock', String(inStock));
    return form.handleSubmit();
  }

  return (
    <form.AppForm>
      <Screen
        header={
          <StackHeader
            title={product ? t('catalogue.edit') : t('catalogue.add')}
            subtitle={product && productName(product)}
            backTo={CATALOGUE}
          />
        }
        footer={
          <>
            {clash && <StockClashNotice clash={clash} typed={stock} onChoose={saveWithStock} />}
            <form.Submit label={t('common.save')} disabled={clash !== undefined} />
          </>
        }
      >
        <Card>
          <form.AppField name="kind">
            {(input) => (
              <ChoiceGroup
                variant="chips"
                label={t('catalogue.kind')}
                options={productKinds.map((value) => ({
                  value,
                  label: t(`catalogue.kinds.${value}`),
                }))}
                value={kind}
                onChange={input.handleChange}
              />
            )}
          </form.AppField>
          <form.AppField name="brand">
            {(input) => <input.Text label={t('catalogue.brand')} autoCapitalize="words" />}
          </form.AppField>
          <form.AppField name="sizeMl">
            {(input) =>
              kind === 'bottle' && (
                <input.Text
                  label={t('catalogue.size')}
                  hint={t('catalogue.sizeHint')}
                  invalid={t('catalogue.sizeInvalid')}
                  autoCapitalize="none"
                />
              )
            }
          </form.AppField>
        </Card>
        <Card>
          <form.AppField name="unitPricePaise">
            {(input) => (
              <input.Text
                label={t('catalogue.price')}
                hint={t('catalogue.priceHint')}
                invalid={t('catalogue.priceInvalid', { most: formatPaise(limits.unitPricePaise) })}
                prefix="₹"
                inputMode="decimal"
              />
            )}
          </form.AppField>
          <form.AppField name="inStock">
            {(input) => (
              <input.Text
                label={t('catalogue.stock')}
                hint={t('catalogue.stockHint')}
                invalid={t('catalogue.stockInvalid')}
                inputMode="numeric"
              />
            )}
          </form.AppField>
          <form.AppField name="active">
            {(input) => (
              <input.Toggle title={t('catalogue.active')} subtitle={t('catalogue.activeHint')} />
            )}
          </form.AppField>
        </Card>
        {product && <DeleteButton product={product} onDeleted={leave} />}
      </Screen>
    </form.AppForm>
  );
}
