import { productKinds } from '@water/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/ui';
import { space } from '@/constants/theme';
import type { Filters } from '@/hooks/browsing/useSupplierSearch';
import { RankingSheet } from './RankingSheet';

interface Props {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export function FilterChips({ filters, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [sorting, setSorting] = useState(false);
  const change = (part: Partial<Filters>): void => onChange({ ...filters, ...part });
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.chips}
      >
        <Chip
          icon="swap-vertical"
          label={t(`browse.sort.${filters.sort}.label`)}
          onPress={() => setSorting(true)}
        />
        {productKinds.map((kind) => (
          <Chip
            key={kind}
            label={t(`browse.kinds.${kind}`)}
            selected={filters.kind === kind}
            onPress={() => change({ kind: filters.kind === kind ? undefined : kind })}
          />
        ))}
        <Chip
          label={t('browse.open')}
          selected={filters.openNow === true}
          onPress={() => change({ openNow: filters.openNow ? undefined : true })}
        />
      </ScrollView>
      <RankingSheet
        open={sorting}
        sort={filters.sort}
        onSort={(sort) => change({ sort })}
        onClose={() => setSorting(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
});
