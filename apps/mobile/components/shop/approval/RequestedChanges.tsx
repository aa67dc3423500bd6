import type { Shop } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Row, Section, Text } from '@/components/ui';
import { useUser } from '@/hooks/account/useUser';
import { confirm } from '@/services/feedback/dialogs';
import { useWithdrawChangesMutation } from '@/store/api/shop';
import { listChanges } from '@/utils/approval';

function Side({
  label,
  value,
  strong,
}: {
  label: string;
  value: string;
  strong?: boolean;
}): ReactElement {
  return (
    <Column gap="none" grow>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant={strong ? 'label' : 'small'} color={strong ? 'brand' : 'ink'}>
        {value}
      </Text>
    </Column>
  );
}

export function RequestedChanges({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation();
  const { isOwner } = useUser();
  const [withdraw, { isLoading }] = useWithdrawChangesMutation();
  const ask = async (): Promise<void> => {
    const title = t('approval.changes.withdraw');
    const message = t('approval.changes.withdrawHint');
    if (await confirm({ title, message, confirmLabel: title, destructive: true })) await withdraw();
  };
  return (
    <Section title={t('approval.changes.title')}>
      <Card testID="requested-changes">
        {listChanges(shop).map(({ fact, before, after }) => (
          <Column key={fact} gap="none">
            <Text variant="strong">{t(`approval.facts.${fact}`)}</Text>
            <Row align="start" gap="md">
              <Side label={t('approval.changes.before')} value={before} />
              <Side strong label={t('approval.changes.after')} value={after} />
            </Row>
          </Column>
        ))}
        {shop.documents
          .filter(({ stage }) => stage === 'requested')
          .map(({ kind }) => (
            <Column key={kind} gap="none">
              <Text variant="strong">{t(`approval.photo.of.${kind}`)}</Text>
              <Text variant="label" color="brand">
                {t('approval.changes.newPhoto')}
              </Text>
            </Column>
          ))}
        {isOwner && (
          <Button
            compact
            variant="dangerOutline"
            label={t('approval.changes.withdraw')}
            busy={isLoading}
            onPress={ask}
          />
        )}
      </Card>
    </Section>
  );
}
