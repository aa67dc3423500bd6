import type { Shop } from '@water/core';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { Loaded, Screen, StackHeader } from '@/components/ui';
import { useUser } from '@/hooks/account/useUser';
import { useGetShopQuery } from '@/store/api/shop';

interface Props {
  title: string;
  ownerOnly?: boolean;
  /** Draws the whole screen. */
  children: (shop: Shop) => ReactElement;
}

/** Stands in for a screen until the supplier has loaded. */
export function WithShop({ title, ownerOnly, children }: Props): ReactElement {
  const query = useGetShopQuery();
  const { isOwner } = useUser();
  if (ownerOnly && !isOwner) return <Redirect href="/shop/business" />;
  if (query.data) return children(query.data);
  return (
    <Screen header={<StackHeader title={title} />}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
