import type { Language } from '@water/core';
import { useTranslation } from 'react-i18next';
import { currentLanguage, pickedLanguage, showLanguage } from '@/services/account/language';
import { useUpdateMeMutation } from '@/store/api/account';
import { useAppSelector } from '@/hooks/state/useStore';

interface LanguageChoice {
  language: Language;
  setLanguage: (language: Language) => Promise<void>;
}

export function useLanguage(): LanguageChoice {
  useTranslation();
  const signedIn = useAppSelector((state) => state.session.user !== null);
  const [updateMe] = useUpdateMeMutation();
  const setLanguage = async (language: Language): Promise<void> => {
    await showLanguage(language);
    await (signedIn ? updateMe({ language }) : pickedLanguage.write(language));
  };
  return { language: currentLanguage(), setLanguage };
}
