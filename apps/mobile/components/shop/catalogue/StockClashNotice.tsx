import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import type { StockClash } from '@/hooks/shop/useProductSave';

interface Props {
  clash: StockClash;
  onChoose: (inStock: number) => unknown;
}

export function StockClashNotice({ clash: { before, now, typed }, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const adjusted = Math.max(0, typed + now - before);
  return (
    <Notice
      tone="warning"
      title={t('catalogue.moved.title')}
      message={t('catalogue.moved.message', { before, now })}
    >
      <Button
        compact
        variant="solid"
        label={t('catalogue.moved.adjusted', { number: adjusted })}
        onPress={() => onChoose(adjusted)}
      />
      {adjusted !== typed && (
        <Button
          compact
          variant="outline"
          label={t('catalogue.moved.asTyped', { number: typed })}
          onPress={() => onChoose(typed)}
        />
      )}
    </Notice>
  );
}
