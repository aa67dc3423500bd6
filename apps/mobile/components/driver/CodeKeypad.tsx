import { deliveryCodeRules } from '@water/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, DigitEntry, Notice, Screen, Text } from '@/components/ui';
import type { CodeEntry } from '@/hooks/useCodeEntry';
import { TriesLeft } from './TriesLeft';

function Prompt({ entry: { outcome, tries } }: { entry: CodeEntry }): ReactElement {
  const { t } = useTranslation();
  const wrong = outcome === 'wrong';
  if (tries === 1) {
    const title = t(wrong ? 'live.code.wrongLastTry' : 'live.code.lastTry');
    return <Notice tone="danger" title={title} message={t('live.code.lastTryHint')} />;
  }
  if (wrong)
    return <Notice tone="danger" title={t('live.code.wrong')} message={t('live.code.askAgain')} />;
  if (outcome === 'replaced')
    return (
      <Notice icon="lock-open" title={t('live.code.newCode')} message={t('live.code.askNew')} />
    );
  return (
    <Text variant="heading" align="center">
      {t('live.code.ask')}
    </Text>
  );
}

/** It waits for Confirm rather than send the fourth digit at once, since a slip costs a try. */
export function CodeKeypad({
  header,
  entry,
}: {
  header: ReactNode;
  entry: CodeEntry;
}): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const checking = entry.stage === 'checking';
  const complete = code.length === deliveryCodeRules.digits;
  const submit = async (): Promise<void> => {
    if (!complete || checking) return;
    await entry.submit(code);
    setCode('');
  };

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t(checking ? 'live.code.checking' : 'live.code.confirm')}
          icon="checkmark-circle"
          busy={checking}
          disabled={!complete}
          onPress={submit}
        />
      }
    >
      <Column gap="lg">
        <Prompt entry={entry} />
        <DigitEntry
          large
          label={t('live.code.title')}
          digits={deliveryCodeRules.digits}
          value={code}
          // Not `disabled`, which would close the keyboard between tries.
          onChange={(typed) => checking || setCode(typed)}
          invalid={entry.outcome === 'wrong' && code === ''}
        />
        <TriesLeft tries={entry.tries} />
      </Column>
    </Screen>
  );
}
