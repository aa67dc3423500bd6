import { MINUTE, SECOND } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, IconTile, Row, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { usePhoneTime } from '@/hooks/state/useNow';
import { formatAgo } from '@/utils/dates';
import { useUser } from '@/hooks/account/useUser';

/** Six pings missed in a row. */
const STALE_AFTER = MINUTE;

function PingAge({ seenAt }: { seenAt: number }): ReactElement {
  const { t } = useTranslation();
  const now = usePhoneTime(SECOND);
  const stale = now - seenAt > STALE_AFTER;
  return (
    <Text variant="small" color={stale ? 'warning' : 'muted'} testID="ping-age">
      {t(stale ? 'live.map.stale' : 'live.map.updated', { ago: formatAgo(seenAt, now) })}
    </Text>
  );
}

interface Props {
  minutes: number;
  stopsAhead: number | null;
  started: boolean;
  seenAt: number | null;
}

export function ArrivalLine({ minutes, stopsAhead, started, seenAt }: Props): ReactElement {
  const { t } = useTranslation();
  const { role } = useUser();
  return (
    <Row gap="md" style={styles.line}>
      <IconTile name={started ? 'bicycle' : 'storefront'} />
      <Column gap="none" grow>
        <Text variant="price" testID="eta">
          {t('live.map.eta', { minutes })}
        </Text>
        {stopsAhead ? (
          <Text variant="label" testID="stops-ahead">
            {t(role === 'customer' ? 'round.stopsBeforeYou' : 'round.stopsBefore', {
              count: stopsAhead,
            })}
          </Text>
        ) : null}
        {seenAt === null ? (
          <Text variant="small" color="muted">
            {t(started ? 'live.map.noPingYet' : 'live.map.atShop')}
          </Text>
        ) : (
          <PingAge seenAt={seenAt} />
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
