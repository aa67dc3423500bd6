import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Card, ListRow } from '@/components/ui';
import { toast } from '@/services/feedback/toast';
import { contactsIn } from '@/utils/contacts';

const ICONS = { call: 'call', mail: 'mail', visit: 'globe' } as const;

/** A row to tap for each number, mail address and link in the operator's contact line. */
export function ContactRows({ line }: { line: string }): ReactElement | null {
  const { t } = useTranslation();
  const contacts = contactsIn(line);
  if (contacts.length === 0) return null;
  return (
    <Card>
      {contacts.map(({ kind, text, url }, index) => (
        <ListRow
          key={index}
          icon={ICONS[kind]}
          title={t(`account.help.contact.${kind}`)}
          subtitle={text}
          onPress={() => Linking.openURL(url).catch(() => toast.error(t('account.help.noApp')))}
        />
      ))}
    </Card>
  );
}
