import { deliveryCodeRules } from '@water/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, DigitEntry, Notice, Screen, Text } from '@/components/ui';
import type { CodeEntry } from '@/hooks/driving/useCodeEntry';
import { useShortScreen } from '@/hooks/screen/useShortScreen';
import { NumberPad } from './NumberPad';
import { TriesLeft } from './TriesLeft';

function Prompt({ entry: { prompt, tries } }: { entry: CodeEntry }): ReactElement {
  const { t } = useTranslation();
  // On a short screen a second line would push the digits under the keys.
  const isShort = useShortScreen();
  const hint = (text: string): string | undefined => (isShort ? undefined : text);
  const wrong = prompt === 'wrong';
  if (tries === 1) {
    const title = t(wrong ? 'live.code.wrongLastTry' : 'live.code.lastTry');
    return <Notice tone="danger" title={title} message={hint(t('live.code.lastTryHint'))} />;
  }
  if (wrong)
    return (
      <Notice tone="danger" title={t('live.code.wrong')} message={hint(t('live.code.askAgain'))} />
    );
  if (prompt === 'newCode')
    return (
      <Notice
        icon="lock-open"
        title={t('live.code.newCode')}
        message={hint(t('live.code.askNew'))}
      />
    );
  if (prompt === 'ifRenewed')
    return <Notice tone="warning" icon="lock-closed" title={t('door.ifRenewed')} />;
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
  const edit = (change: (typed: string) => string): void => {
    if (checking) return;
    entry.prepare();
    setCode(change);
  };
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
          invalid={entry.prompt === 'wrong' && code === ''}
        />
        {entry.tries ? <TriesLeft tries={entry.tries} /> : null}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flexGrow: 1 } });
