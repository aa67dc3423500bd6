import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SupplierTile } from '@/components/home/SupplierTile';
import { Section } from '@/components/ui';
import { useDoorstep } from '@/hooks/addresses/useDoorstep';
import { useSupplierSearch } from '@/hooks/browsing/useSupplierSearch';

const SHOWN = 2;

/** The nearest open suppliers, for a customer whom one has turned down. */
export function OtherSuppliers({ except }: { except: string }): ReactElement | null {
  const { t } = useTranslation();
  const { doorstep } = useDoorstep();
  const { cards = [] } = useSupplierSearch(doorstep, '', { sort: 'distance', openNow: true });
  const others = cards.filter((card) => card.id !== except && card.startingPricePaise !== null);
  if (others.length === 0) return null;
  return (
    <Section title={t('checkout.reorder.openNow')}>
      {others.slice(0, SHOWN).map((card) => (
        <SupplierTile key={card.id} card={card} />
      ))}
    </Section>
  );
}
