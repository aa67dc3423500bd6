import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '@/components/home/FilterChips';
import { HomeHeader } from '@/components/home/HomeHeader';
import { NoDoorstep } from '@/components/home/NoDoorstep';
import { OpenOrderLink } from '@/components/home/OpenOrderLink';
import { SearchBar } from '@/components/home/SearchBar';
import { SearchResults } from '@/components/home/SearchResults';
import { IconButton, Screen } from '@/components/ui';
import { useDoorstep, useLocating } from '@/hooks/addresses/useDoorstep';
import { useSettled } from '@/hooks/state/useSettled';
import { useAppSelector } from '@/hooks/state/useStore';
import { useSupplierSearch, type Filters } from '@/hooks/browsing/useSupplierSearch';

const changePlace = (): void => router.push('/place');

export default function SearchTab(): ReactElement {
  const { t } = useTranslation();
  const whereabouts = useDoorstep();
  useLocating(whereabouts);
  const { doorstep, trouble } = whereabouts;
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<Filters>({ sort: 'distance' });
  const [onMap, setOnMap] = useState(false);
  const q = useSettled(text.trim());
  const search = useSupplierSearch(doorstep, q, filters);
  const openOrders = useAppSelector((state) => state.myOrders.open);
  // A search needs the room that the keyboard leaves.
  const footer = openOrders.length > 0 && text === '' && <OpenOrderLink orders={openOrders} />;

  const clear = (): void => {
    setText('');
    setFilters({ sort: filters.sort });
  };
  const viewSwitch = (
    <IconButton
      variant="glass"
      icon={onMap ? 'list' : 'map-outline'}
      label={t(onMap ? 'browse.map.hide' : 'browse.map.show')}
      onPress={() => setOnMap(!onMap)}
    />
  );
  const header = (
    <HomeHeader doorstep={doorstep} onChangePlace={changePlace} action={viewSwitch}>
      <SearchBar text={text} onText={setText} cards={search.cards} />
    </HomeHeader>
  );
  return (
    <Screen scroll={false} header={header} footer={footer}>
      {doorstep && search.served && <FilterChips filters={filters} onChange={setFilters} />}
      {doorstep ? (
        <SearchResults
          // Another search starts at its top.
          key={JSON.stringify([q, filters, doorstep.address?.id, doorstep.placeName])}
          doorstep={doorstep}
          search={search}
          onMap={onMap}
          onChangePlace={changePlace}
          onClear={clear}
        />
      ) : (
        <NoDoorstep trouble={trouble} onChangePlace={changePlace} />
      )}
    </Screen>
  );
}
