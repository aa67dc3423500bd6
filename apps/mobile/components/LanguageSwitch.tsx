import type { Language } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/hooks/account/useLanguage';
import { ChoiceGroup } from './ui';
import type { Choice } from './ui/ChoiceGroup';

/** Each is named in itself, so that it can be found from the other. */
export const LANGUAGE_OPTIONS: Choice<Language>[] = [
  { value: 'en', label: 'English' },
  { value: 'hi', label: 'हिन्दी' },
];

export function LanguageSwitch(): ReactElement {
  const { t } = useTranslation();
  const { language, setLanguage } = useLanguage();
  return (
    <ChoiceGroup
      variant="chips"
      label={t('common.language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={setLanguage}
    />
  );
}
