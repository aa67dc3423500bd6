import { field } from '@water/core';
import { t } from 'i18next';
import type { TextInputProps } from 'react-native';
import { z } from 'zod';

export const nameForm = z.object({ name: field.name });

/** The field for a user's own name, at sign-up and in the profile. */
export function nameInput(): Pick<TextInputProps, 'autoComplete' | 'autoCapitalize'> &
  Record<'label' | 'hint', string> {
  return {
    label: t('auth.name'),
    hint: t('auth.nameHint'),
    autoComplete: 'name',
    autoCapitalize: 'words',
  };
}
