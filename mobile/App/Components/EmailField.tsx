import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from './TextField';

export function EmailField(props: Omit<ComponentProps<typeof TextField>, 'label'>) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('signIn.email')}
      inputMode="email"
      enterKeyHint="send"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
