import { ratingPrior, supplierSorts, type SupplierSort } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup, Notice, Sheet } from '@/components/ui';

interface Props {
  open: boolean;
  sort: SupplierSort;
  onSort: (sort: SupplierSort) => void;
  onClose: () => void;
}

/** Each order is chosen beside the explanation of how it is worked out. */
export function RankingSheet({ open, sort, onSort, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const prior = { number: ratingPrior.count, stars: ratingPrior.stars };
  const options = supplierSorts.map((value) => ({
    value,
    label: t(`browse.sort.${value}.label`),
    description: t(`browse.sort.${value}.rule`, prior),
  }));
  const choose = (chosen: SupplierSort): void => {
    onSort(chosen);
    onClose();
  };
  return (
    <Sheet open={open} title={t('browse.sort.title')} onClose={onClose}>
      <ChoiceGroup label={t('browse.sort.by')} options={options} value={sort} onChange={choose} />
      <Notice
        icon="shield-checkmark"
        title={t('browse.sort.unsponsored')}
        message={t('browse.sort.whoIsListed')}
      />
    </Sheet>
  );
}
