import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductEditor } from '@/components/shop/catalogue/ProductEditor';
import { Loaded, Screen, StackHeader } from '@/components/ui';
import { useGetProductQuery } from '@/store/api/catalogue';

export default function EditProduct(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetProductQuery(id === 'new' ? skipToken : { id });
  if (id === 'new' || query.currentData)
    return <ProductEditor key={id} product={query.currentData} />;
  return (
    <Screen header={<StackHeader title={t('catalogue.edit')} backTo="/shop/catalogue" />}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
