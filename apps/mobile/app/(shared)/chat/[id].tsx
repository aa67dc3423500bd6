import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OpenToAdminsNotice, ReportChatButton } from '@/components/chat/ChatReport';
import { Composer } from '@/components/chat/Composer';
import { Thread } from '@/components/chat/Thread';
import { Loaded, Screen, StackHeader } from '@/components/ui';
import { useChat } from '@/hooks/live/useChat';
import { useSocketConnected } from '@/hooks/live/useSocket';
import { useUser } from '@/hooks/account/useUser';
import { useGetOrderQuery } from '@/store/api/orders';
import { isGone } from '@/utils/failures';
import { orderHref } from '@/utils/routes';

function OrderChat({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { role } = useUser();
  const order = useGetOrderQuery({ id }).currentData;
  const chat = useChat(id, order?.unreadMessages);
  const connected = useSocketConnected();
  const others = [
    role !== 'customer' && order?.customerName,
    role !== 'supplier_staff' && order?.supplierName,
    role !== 'driver' && order?.driverName,
  ];
  const open = order && chat.history.currentData && !isGone(chat.history.error);

  return (
    <Screen
      scroll={false}
      header={
        <StackHeader
          title={order ? t('live.chat.titleFor', { number: order.number }) : t('live.chat.title')}
          subtitle={others.filter(Boolean).join(', ')}
          backTo={orderHref(role, id)}
          actions={chat.messages.length > 0 && <ReportChatButton id={id} />}
        />
      }
      footer={
        open && <Composer chat={chat} connected={connected} deliveryCode={order.deliveryCode} />
      }
    >
      {chat.openToAdmins && <OpenToAdminsNotice />}
      <Loaded query={chat.history}>
        {() => <Thread chat={chat} canSend={connected && !chat.closed} />}
      </Loaded>
    </Screen>
  );
}

export default function ChatScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  // A toast can point this same screen at another order's chat.
  return <OrderChat key={id} id={id} />;
}
