import { deliveryCodeRules } from '@water/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, DigitEntry, Notice, Screen, Text } from '@/components/ui';
import type { CodeEntry } from '@/hooks/driving/useCodeEntry';
import { NumberPad } from './NumberPad';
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
  const edit = (change: (typed: string) => string): void => void (checking || setCode(change));
  const submit = async (): Promise<void> => {
    if (!complete || checking) return;
    await entry.submit(code);
    setCode('');
  };

  return (
    <Screen
      header={header}
      footer={
        <NumberPad
          onDigit={(digit) => edit((typed) => (typed + digit).slice(0, deliveryCodeRules.digits))}
          onErase={() => edit((typed) => typed.slice(0, -1))}
          confirm={
            <Button
              grow
              compact
              label={t('live.code.confirm')}
              spokenLabel={t('live.code.confirmSpoken')}
              busy={checking}
              disabled={!complete}
              onPress={submit}
            />
          }
        />
      }
    >
      <Column justify="center" style={styles.body}>
        <Prompt entry={entry} />
        <DigitEntry
          besidePad
          label={t('live.code.title')}
          digits={deliveryCodeRules.digits}
          value={code}
          onChange={(typed) => edit(() => typed)}
          invalid={entry.outcome === 'wrong' && code === ''}
        />
        <TriesLeft tries={entry.tries} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flexGrow: 1 } });
