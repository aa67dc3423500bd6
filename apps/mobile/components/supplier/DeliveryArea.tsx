import { formatPhone, type SupplierPage } from '@water/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { AreaMap, type MapMarker } from '@/components/map';
import { Card, Divider, ListRow, Pill, Section, Text } from '@/components/ui';
import type { Doorstep } from '@/hooks/addresses/useDoorstep';
import { toast } from '@/services/feedback/toast';
import { formatDistance, reaches } from '@/utils/suppliers';

interface Props {
  supplier: SupplierPage;
  doorstep: Doorstep | undefined;
}

export function DeliveryArea({ supplier, doorstep }: Props): ReactElement {
  const { t } = useTranslation();
  const { name, lat, lon, serviceRadiusKm: radiusKm, addressLine, carePhone } = supplier;
  const scene = useMemo(() => {
    const centre = { lat, lon };
    const markers: MapMarker[] = [{ id: 'shop', point: centre, kind: 'shop', label: name }];
    if (doorstep) {
      const label = t('browse.map.door');
      markers.push({ id: 'door', point: doorstep, kind: 'home', label, selected: true });
    }
    return { markers, circle: { centre, radiusKm } };
  }, [name, lat, lon, radiusKm, doorstep, t]);
  const inside = doorstep && reaches(supplier, doorstep);
  // A tablet has no dialler.
  const dial = (phone: string): Promise<unknown> =>
    Linking.openURL(`tel:${phone}`).catch(() => toast.error(t('browse.area.cannotCall')));
  return (
    <Section title={t('browse.area.title')}>
      <Card>
        <AreaMap still label={t('browse.area.title')} {...scene} />
        <Text variant="small">
          {t('browse.area.radius', { distance: formatDistance(radiusKm) })}
        </Text>
        {doorstep && (
          <Pill
            tone={inside ? 'success' : 'warning'}
            icon={inside ? 'checkmark-circle' : 'alert-circle'}
            label={t(inside ? 'browse.area.inside' : 'browse.area.outside')}
          />
        )}
        <Divider />
        {addressLine ? (
          <ListRow icon="storefront" title={t('browse.area.address')} subtitle={addressLine} />
        ) : null}
        {carePhone ? (
          <ListRow
            icon="call"
            title={t('browse.area.care')}
            subtitle={formatPhone(carePhone)}
            onPress={() => dial(carePhone)}
          />
        ) : null}
      </Card>
    </Section>
  );
}
