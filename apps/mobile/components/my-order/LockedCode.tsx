import { deliveryCodeRules, type Order } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, Text } from '@/components/ui';
import { useOnline } from '@/hooks/live/useOnline';
import { haptics } from '@/services/feedback/haptics';
import { useReissueCodeMutation } from '@/store/api/my-orders';

/** The locked code is not shown: the server would refuse it. */
export function LockedCode({ order: { id, codeReissuesLeft } }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [reissue, { isLoading }] = useReissueCodeMutation();
  const renew = async (): Promise<void> => {
    if ((await reissue({ id })).data) haptics.success();
  };
  return (
    <Card testID="code-card">
      <Notice
        tone="danger"
        icon="lock-closed"
        title={t('checkout.code.lockedTitle', { tries: deliveryCodeRules.tries })}
        message={t(
          codeReissuesLeft > 0 ? 'checkout.code.lockedHelp' : 'checkout.code.lockedForGood',
        )}
      />
      {codeReissuesLeft > 0 && (
        <>
          <Button
            icon="key"
            label={t('checkout.code.renew')}
            busy={isLoading}
            disabled={!online}
            onPress={renew}
          />
          <Text variant="small" color="muted" align="center">
            {t('checkout.code.renewalsLeft', { count: codeReissuesLeft })}
          </Text>
        </>
      )}
    </Card>
  );
}
