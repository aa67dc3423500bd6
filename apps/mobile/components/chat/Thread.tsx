import type { Message } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button, Column, EmptyState } from '@/components/ui';
import { space } from '@/constants/theme';
import type { Chat, Unsent } from '@/hooks/live/useChat';
import { useUser } from '@/hooks/account/useUser';
import { formatWhen } from '@/utils/dates';
import { inMyLanguage } from '@/utils/set-phrases';
import { Bubble } from './Bubble';

const FAILURES = { refused: 'live.chat.notSent', unconfirmed: 'door.unconfirmed' } as const;

/** Not a `gap`, for the reason given in `useCardList`. */
const Space = (): ReactElement => <View style={styles.space} />;

export function Thread({ chat, canSend }: { chat: Chat; canSend: boolean }): ReactElement {
  const { t } = useTranslation();
  const me = useUser();
  const { loadOlder, messages, unsent, closed, send } = chat;
  if (messages.length + unsent.length === 0) {
    return (
      <EmptyState
        icon="chatbubbles-outline"
        title={t('live.chat.emptyTitle')}
        message={closed ? undefined : t('live.chat.emptyMessage')}
      />
    );
  }

  const drawSent = ({ senderId, senderName, party, text, at }: Message): ReactElement => {
    const role = t(`common.roles.${party === 'supplier' ? 'supplier_staff' : party}`);
    const sender = senderId === me.id ? undefined : `${senderName} · ${role}`;
    return <Bubble text={inMyLanguage(text)} sender={sender} note={formatWhen(at)} />;
  };
  const drawUnsent = ({ clientId, text, failed }: Unsent): ReactElement => (
    <Column gap="xs" align="end">
      <Bubble text={inMyLanguage(text)} note={t(failed ? FAILURES[failed] : 'live.chat.sending')} />
      {failed && (
        <Button
          compact
          variant="dangerOutline"
          icon="refresh"
          label={t('live.chat.sendAgain')}
          disabled={!canSend}
          onPress={() => send(text, clientId)}
        />
      )}
    </Column>
  );

  return (
    <FlatList<Message | Unsent>
      inverted
      tabIndex={0}
      data={[...unsent, ...messages]}
      keyExtractor={(item) => ('id' in item ? item.id : item.clientId)}
      renderItem={({ item }) => ('id' in item ? drawSent(item) : drawUnsent(item))}
      ItemSeparatorComponent={Space}
      onEndReached={loadOlder}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.thread}
    />
  );
}

const styles = StyleSheet.create({ thread: { padding: space.lg }, space: { height: space.sm } });
