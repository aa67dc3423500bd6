import type { SupplierPage } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import { useHideSupplierMutation, useUnhideSupplierMutation } from '@/store/api/blocks';

export function HideSupplier({
  supplier: { id, hidden },
}: {
  supplier: SupplierPage;
}): ReactElement {
  const { t } = useTranslation();
  const [hide, hiding] = useHideSupplierMutation();
  const [unhide, unhiding] = useUnhideSupplierMutation();
  return hidden ? (
    <Notice icon="eye-off" message={t('trust.hidden.notice')}>
      <Button
        compact
        variant="outline"
        busy={unhiding.isLoading}
        label={t('trust.hidden.undo')}
        onPress={() => unhide({ id })}
      />
    </Notice>
  ) : (
    <Button
      compact
      variant="plain"
      icon="eye-off"
      busy={hiding.isLoading}
      label={t('trust.hidden.hide')}
      onPress={() => hide({ id })}
    />
  );
}
