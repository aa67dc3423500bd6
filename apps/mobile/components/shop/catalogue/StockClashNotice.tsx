import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import type { StockClash } from '@/hooks/shop/useProductSave';

interface Props {
  clash: StockClash;
  /** The stock field as it stands, if it holds a count. */
  typed: number | undefined;
  onChoose: (inStock: number) => unknown;
}

export function StockClashNotice({ clash, typed, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const { before, now, afterLostReply } = clash;
  // Allowing for a change that may be this form's own would count it twice.
  const keepsNow = afterLostReply || typed === undefined;
  const advised = keepsNow ? now : Math.max(0, typed + now - before);
  return (
    <Notice
      tone="warning"
      title={t('catalogue.moved.title')}
      message={t(`catalogue.moved.${afterLostReply ? 'unsure' : 'message'}`, { before, now })}
    >
      <Button
        compact
        variant="solid"
        label={t(`catalogue.moved.${keepsNow ? 'keep' : 'adjusted'}`, { number: advised })}
        onPress={() => onChoose(advised)}
      />
      {typed !== undefined && typed !== advised && (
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
