import { formatPaise, trustChecks, type SupplierCard } from '@water/core';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Divider, Icon, Pill, Row, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { describeOpening, formatDistance, formatMinutes } from '@/utils/suppliers';

interface Props {
  card: SupplierCard;
  /** Leaves out the badges and prices, where there is little room. */
  brief?: boolean;
}

export const SupplierTile = memo(function SupplierTile({ card, brief }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card gap="sm" testID="supplier-card" onPress={() => router.push(`/supplier/${card.id}`)}>
      <Row align="start" gap="md">
        <Column gap="none" grow>
          <Text variant="price" numberOfLines={brief ? 1 : 2} testID="supplier-name">
            {card.name}
          </Text>
          <Text variant="small" color="muted" numberOfLines={1}>
            {card.brands.join(' · ') || t('browse.card.nothingInStock')}
          </Text>
        </Column>
        <Score card={card} />
      </Row>
      <Row wrap gap="md" style={styles.wrapping}>
        <Pill tone={card.openNow ? 'success' : 'warning'} label={describeOpening(card)} />
        <Row gap="xs">
          <Icon name="navigate-outline" size="sm" color="muted" />
          <Text variant="label">{formatDistance(card.distanceKm)}</Text>
        </Row>
        <Row gap="xs">
          <Icon name="time-outline" size="sm" color="muted" />
          <Text variant="label">{formatMinutes(card.etaMinutes)}</Text>
        </Row>
      </Row>
      {!brief && card.checks.length > 0 && <Badges card={card} />}
      {!brief && card.startingPricePaise !== null && (
        <>
          <Divider />
          <Row justify="between" wrap style={styles.wrapping}>
            <Text variant="small" color="muted">
              {t('browse.card.from', { price: formatPaise(card.startingPricePaise) })}
            </Text>
            {card.canTotalPaise !== null && (
              <Row>
                <Text variant="small">{t('browse.card.oneCan')}</Text>
                <Text variant="price" testID="can-total">
                  {formatPaise(card.canTotalPaise)}
                </Text>
              </Row>
            )}
          </Row>
        </>
      )}
    </Card>
  );
});

function Score({ card: { ratingAvg, ratingCount } }: Props): ReactElement {
  const { t } = useTranslation();
  if (ratingCount === 0) return <Pill tone="info" icon="sparkles" label={t('browse.new')} />;
  const stars = ratingAvg.toFixed(1);
  return (
    <Column gap="none" align="end">
      <Row gap="xs" accessible role="img" aria-label={t('common.starsOutOfFive', { stars })}>
        <Icon name="star" size="sm" color="star" />
        <Text variant="price" color="ink">
          {stars}
        </Text>
      </Row>
      <Text variant="caption" color="muted">
        {t('browse.reviews.ratings', { count: ratingCount })}
      </Text>
    </Column>
  );
}

function Badges({ card: { checks } }: Props): ReactElement {
  const { t } = useTranslation();
  const names = trustChecks
    .filter((check) => checks.includes(check))
    .map((check) => t(`browse.checks.${check}.badge`));
  return (
    <Row gap="xs">
      <Icon name="shield-checkmark" size="sm" color="success" />
      <Text variant="caption" color="success" grow>
        {t('browse.card.verified', { checks: names.join(' · ') })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ wrapping: { rowGap: space.xs } });
