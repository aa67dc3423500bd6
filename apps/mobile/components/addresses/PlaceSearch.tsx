import { limits, type Place } from '@water/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState, IconButton, Skeleton, TextField } from '@/components/ui';
import { color, space } from '@/constants/theme';
import { usePlaceSearch } from '@/hooks/addresses/usePlaces';
import { PlaceMatches } from './PlaceMatches';

interface Props {
  onPick: (place: Place) => void;
  /** Told when the matches come and go. */
  onTyping?: (typing: boolean) => void;
  /** Fills the screen under the field; the matches replace it while there is text. */
  children: ReactNode;
}

export function PlaceSearch({ onPick, onTyping, children }: Props): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { places, searching } = usePlaceSearch(text);
  const typing = text.trim() !== '';
  const type = (typed: string): void => {
    setText(typed);
    onTyping?.(typed.trim() !== '');
  };
  const pick = (place: Place | undefined): void => {
    if (!place) return;
    Keyboard.dismiss();
    type('');
    onPick(place);
  };
  const clear = (
    <IconButton
      icon="close"
      variant="plain"
      label={t('browse.search.clear')}
      onPress={() => type('')}
    />
  );
  const lack = /https?:\/\//.test(text) ? 'shortLink' : 'none';
  const nothing = searching ? (
    <Skeleton cards={1} />
  ) : (
    <EmptyState
      icon="search"
      title={t(`browse.place.${lack}`)}
      message={t(`browse.place.${lack}Hint`)}
    />
  );
  return (
    <>
      <View style={styles.field}>
        <TextField
          hideLabel
          icon="search"
          label={t('browse.place.search')}
          placeholder={t('browse.place.search')}
          value={text}
          onChangeText={type}
          onSubmitEditing={() => pick(places.find(({ guess }) => !guess))}
          maxLength={limits.placeQuery}
          autoCorrect={false}
          enterKeyHint="search"
          trailing={typing && clear}
        />
      </View>
      {typing ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.matches}>
          {places.length === 0 && nothing}
          <PlaceMatches places={places} onPick={pick} />
        </ScrollView>
      ) : (
        children
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.lg, paddingVertical: space.md, backgroundColor: color.card },
  matches: { gap: space.md, padding: space.lg },
});
