import { formatPaise, trustChecks, type SupplierCard } from '@water/core';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Divider, Icon, Pill, Row, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { productName } from '@/utils/orders';
import { describeOpening, formatDistance, formatMinutes } from '@/utils/suppliers';
import { SupplierMark } from './SupplierMark';

interface Props {
  card: SupplierCard;
  /** Leaves out the badges and other brands, where there is little room. */
  brief?: boolean;
  /** The floor that the price is for, where nothing else on the screen says. */
  floor?: string;
}

export const SupplierTile = memo(function SupplierTile({
  card,
  brief,
  floor,
}: Props): ReactElement {
  const { t } = useTranslation();
  const opening = (
    <Text variant="label" color={card.openNow ? 'success' : 'warning'}>
      {describeOpening(card)}
    </Text>
  );
  return (
    <Card gap="xs" testID="supplier-card" onPress={() => router.push(`/supplier/${card.id}`)}>
      <Row align="start" gap="md">
        <SupplierMark name={card.name} />
        <Column gap="none" grow>
          <Text variant="price" numberOfLines={brief ? 1 : 2} testID="supplier-name">
            {card.name}
          </Text>
          <Row wrap style={styles.wrapping}>
            <Text variant="label">{formatDistance(card.distanceKm)}</Text>
            <Text variant="label" color="muted">
              {formatMinutes(card.etaMinutes)}
            </Text>
            {card.openNow && opening}
          </Row>
        </Column>
        <Score card={card} />
      </Row>
      {!card.openNow && opening}
      {!brief && card.checks.length > 0 && <Badges card={card} />}
      <Divider />
      <Offer card={card} brief={brief} floor={floor ?? t('browse.card.atYourDoor')} />
    </Card>
  );
});

/** The one price on the card, beside the product that it is for. */
function Offer({ card: { product, brands }, brief, floor }: Props): ReactElement {
  const { t } = useTranslation();
  if (!product) {
    return (
      <Text variant="small" color="muted" numberOfLines={1}>
        {brands.join(' · ') || t('browse.card.nothingInStock')}
      </Text>
    );
  }
  const others = brands.filter((brand) => brand.toLowerCase() !== product.brand.toLowerCase());
  return (
    <Row>
      <Column gap="none" grow>
        <Text variant="label" testID="priced-product">
          {productName(product)}
        </Text>
        {!brief && others.length > 0 && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {t('browse.card.also', { brands: others.join(', ') })}
          </Text>
        )}
      </Column>
      <Column gap="none" align="end">
        <Text variant="price" testID="can-total">
          {formatPaise(product.totalPaise)}
        </Text>
        <Text variant="caption" color="muted">
          {floor}
        </Text>
      </Column>
    </Row>
  );
}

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

const styles = StyleSheet.create({
  wrapping: { rowGap: space.none },
});
