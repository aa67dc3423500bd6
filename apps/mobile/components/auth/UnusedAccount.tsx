import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Screen, StackHeader, Text, useAppForm } from '@/components/ui';
import type { Claim } from '@/hooks/account/useSmsSignIn';
import { confirm } from '@/services/feedback/dialogs';
import { nameForm } from '@/utils/name-form';

interface Props {
  problem: string | undefined;
  busy: boolean;
  onClaim: (claim: Claim) => Promise<void>;
}

/** After a right SMS code, for a number that may have changed hands. It shows nothing of the account. */
export function UnusedAccount({ problem, busy, onClaim }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm({
    defaultValues: { name: '' },
    validators: { onSubmit: nameForm },
    onSubmit: ({ value }) => onClaim(value),
  });
  const startFresh = async (): Promise<void> => {
    const sure = await confirm({
      title: t('auth.unused.freshTitle'),
      message: t('auth.unused.freshMessage'),
      confirmLabel: t('auth.unused.fresh'),
      destructive: true,
    });
    if (sure) await onClaim({ startFresh: true });
  };
  return (
    <form.AppForm>
      <Screen header={<StackHeader title={t('auth.unused.title')} backTo="/sign-in" />}>
        <Card>
          <Text>{t('auth.unused.why')}</Text>
          <form.AppField name="name">
            {(input) => (
              <input.Text
                label={t('auth.unused.name')}
                hint={t('auth.unused.nameHint')}
                error={problem}
                autoComplete="given-name"
                autoCapitalize="words"
                onSubmitEditing={() => void form.handleSubmit()}
              />
            )}
          </form.AppField>
          <form.Submit label={t('auth.unused.open')} disabled={busy} />
        </Card>
        <Card>
          <Text>{t('auth.unused.newToYou')}</Text>
          <Button
            variant="outline"
            label={t('auth.unused.fresh')}
            disabled={busy}
            onPress={startFresh}
          />
        </Card>
      </Screen>
    </form.AppForm>
  );
}
