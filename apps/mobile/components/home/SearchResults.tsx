import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, EmptyState, Notice, PagedList } from '@/components/ui';
import type { Doorstep } from '@/hooks/addresses/useDoorstep';
import type { SavedResults, SupplierSearch } from '@/hooks/browsing/useSupplierSearch';
import { formatWhen } from '@/utils/dates';
import { describeFloor } from '@/utils/orders';
import { BorderQuestion } from './BorderQuestion';
import { MyUsual } from './MyUsual';
import { PriceBasis } from './PriceBasis';
import { SupplierMap } from './SupplierMap';
import { SupplierTile } from './SupplierTile';

interface Props {
  doorstep: Doorstep;
  search: SupplierSearch;
  onMap: boolean;
  onChangePlace: () => void;
  onClear: () => void;
}

export function SearchResults(props: Props): ReactElement {
  const { doorstep, search, onMap } = props;
  const { query, cards, saved } = search;
  // Saved results come as a list, which can say how old they are and which floor they price.
  if (onMap && cards?.length && !saved) {
    const more = (): void => void query.fetchNextPage();
    return (
      <SupplierMap
        doorstep={doorstep}
        cards={cards}
        onMore={query.hasNextPage ? more : undefined}
      />
    );
  }
  const basis = (
    <Column>
      {doorstep.address && !search.narrowed && <MyUsual addressId={doorstep.address.id} />}
      {cards?.length ? <PriceBasis doorstep={doorstep} /> : null}
    </Column>
  );
  // An address saved without a PIN code goes by the outline, so is asked only if that shuts it out.
  const settled = search.served && (doorstep.address ?? doorstep.pincode);
  const asks = query.currentData?.pages[0]?.nearBorder && !settled && !doorstep.knownOutside;
  return (
    <PagedList
      query={query}
      fallback={cards}
      header={
        saved ? (
          <SavedNotice saved={saved} />
        ) : asks ? (
          <Column>
            <BorderQuestion doorstep={doorstep} />
            {basis}
          </Column>
        ) : (
          basis
        )
      }
      renderItem={(card) => <SupplierTile card={card} />}
      empty={<NobodyFound {...props} />}
    />
  );
}

function SavedNotice({ saved }: { saved: SavedResults }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      icon="time"
      title={t('browse.saved.title', { when: formatWhen(saved.at) })}
      message={t('browse.saved.message', { floor: describeFloor(saved) })}
    />
  );
}

function NobodyFound({ search, onChangePlace, onClear }: Props): ReactElement {
  const { t } = useTranslation();
  if (search.served && search.narrowed) {
    return (
      <EmptyState
        icon="search"
        title={t('browse.noMatch.title')}
        message={t('browse.noMatch.message')}
        action={{ label: t('browse.noMatch.action'), onPress: onClear }}
      />
    );
  }
  const cause = search.served ? 'nobody' : 'unserved';
  return (
    <EmptyState
      icon={search.served ? 'water' : 'map'}
      title={t(`browse.nowhere.${cause}.title`)}
      message={t(`browse.nowhere.${cause}.message`)}
      action={{ label: t('browse.where.pick'), onPress: onChangePlace }}
    />
  );
}
