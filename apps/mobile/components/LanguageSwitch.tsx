import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/hooks/useLanguage';
import { ChoiceGroup } from './ui';

export function LanguageSwitch(): ReactElement {
  const { t } = useTranslation();
  const { language, setLanguage } = useLanguage();
  return (
    <ChoiceGroup
      variant="chips"
      label={t('common.language')}
      // Each is named in itself, so that it can be found from the other.
      options={[
        { value: 'en', label: 'English' },
        { value: 'hi', label: 'हिन्दी' },
      ]}
      value={language}
      onChange={setLanguage}
    />
  );
}
