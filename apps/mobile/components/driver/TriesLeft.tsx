import { deliveryCodeRules } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Row, Text } from '@/components/ui';

export function TriesLeft({ tries }: { tries: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row justify="center" wrap role="status">
      <Row gap="xs">
        {Array.from({ length: deliveryCodeRules.tries }, (_, index) =>
          index < tries ? (
            <Icon key={index} name="ellipse" size="sm" />
          ) : (
            <Icon key={index} name="close" size="sm" color="danger" />
          ),
        )}
      </Row>
      <Text variant="strong" color={tries === 1 ? 'danger' : 'ink'} testID="tries-left">
        {t('live.code.triesLeft', { count: tries })}
      </Text>
    </Row>
  );
}
