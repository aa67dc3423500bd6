import { compactDigits, fitsCharacters, limits } from '@water/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, IconButton, Notice, Row, TextField } from '@/components/ui';
import type { Chat } from '@/hooks/live/useChat';
import { useLeaveGuard } from '@/hooks/screen/useLeaveGuard';
import { confirm } from '@/services/feedback/dialogs';
import { SetPhrases } from './SetPhrases';

interface Props {
  chat: Chat;
  connected: boolean;
  /** Known to the customer alone. */
  deliveryCode: string | undefined;
}

export function Composer({ chat, connected, deliveryCode }: Props): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState('');
  const text = draft.trim();
  useLeaveGuard(!chat.closed && (text !== '' || chat.unsent.some(({ failed }) => failed)));
  if (chat.closed) return <Notice icon="lock-closed" message={t('live.chat.closed')} />;

  const describeExcess = (): string | undefined => {
    const limit = limits.chatMessage;
    if (!fitsCharacters(text, limit)) return t('refusals.input.tooLong', { limit });
    return chat.fits(text) ? undefined : t('live.chat.tooLarge');
  };
  const excess = describeExcess();
  const ready = connected && !excess && text !== '';
  const warnOfCode = (): Promise<boolean> =>
    confirm({
      title: t('live.chat.codeTitle'),
      message: t('live.chat.codeMessage'),
      confirmLabel: t('live.chat.sendAnyway'),
      cancelLabel: t('common.keepEditing'),
      destructive: true,
    });
  const submit = async (): Promise<void> => {
    if (!ready) return;
    if (deliveryCode && compactDigits(text).includes(deliveryCode) && !(await warnOfCode())) return;
    setDraft('');
    await chat.send(text);
  };

  return (
    <>
      {connected && <SetPhrases onSend={chat.send} />}
      <Row align="start">
        <Column grow>
          <TextField
            label={t('live.chat.message')}
            hideLabel
            placeholder={t('live.chat.message')}
            value={draft}
            onChangeText={setDraft}
            editable={connected}
            hint={connected ? undefined : t('live.chat.disconnected')}
            error={excess}
            enterKeyHint="send"
            blurOnSubmit={false}
            onSubmitEditing={() => void submit()}
          />
        </Column>
        <IconButton
          icon="send"
          variant="main"
          label={t('live.chat.send')}
          disabled={!ready}
          onPress={submit}
        />
      </Row>
    </>
  );
}
