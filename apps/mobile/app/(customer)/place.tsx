import type { UnknownAction } from '@reduxjs/toolkit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AddressChoice } from '@/components/addresses/AddressChoice';
import { PlaceSearch } from '@/components/addresses/PlaceSearch';
import {
  Card,
  Divider,
  ErrorState,
  ListRow,
  Screen,
  Section,
  Skeleton,
  StackHeader,
} from '@/components/ui';
import { space } from '@/constants/theme';
import { useAddresses } from '@/hooks/addresses/useAddresses';
import { useDoorstep } from '@/hooks/addresses/useDoorstep';
import { useGoBack } from '@/hooks/screen/useGoBack';
import { useAppDispatch } from '@/hooks/state/useStore';
import { placePicked, positionPicked } from '@/store/slices/browsing';
import { addressChosen } from '@/store/slices/chosen-address';

export default function PlaceScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const { addresses, error, refetch } = useAddresses();
  const { doorstep } = useDoorstep();
  const choose = (choice: UnknownAction): void => {
    dispatch(choice);
    goBack();
  };
  return (
    <Screen scroll={false} header={<StackHeader title={t('browse.where.title')} />}>
      <PlaceSearch onPick={(place) => choose(placePicked(place))}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Card>
            <ListRow
              icon="locate"
              title={t('browse.where.usePosition')}
              onPress={() => choose(positionPicked())}
            />
            <Divider />
            <ListRow
              icon="add"
              title={t('browse.address.add')}
              onPress={() => router.replace('/addresses/new')}
            />
          </Card>
          {!addresses &&
            (error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton cards={1} />)}
          {addresses && addresses.length > 0 && (
            <Section title={t('browse.address.saved')}>
              <AddressChoice
                label={t('browse.address.saved')}
                addresses={addresses}
                value={doorstep?.address?.id}
                onChange={(id) => choose(addressChosen(id))}
              />
            </Section>
          )}
        </ScrollView>
      </PlaceSearch>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: space.lg, padding: space.lg } });
