import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Chip, Row } from '@/components/ui';
import { useUser } from '@/hooks/account/useUser';
import { inMyLanguage, phrasesFor } from '@/utils/set-phrases';

/** One tap sends one, and each reader sees it in their own language. */
export function SetPhrases({ onSend }: { onSend: (text: string) => unknown }): ReactElement {
  const { t } = useTranslation();
  const { role } = useUser();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <Row role="group" aria-label={t('door.setPhrases')}>
        {phrasesFor(role).map((words) => (
          <Chip key={words} label={inMyLanguage(words)} onPress={() => onSend(words)} />
        ))}
      </Row>
    </ScrollView>
  );
}
