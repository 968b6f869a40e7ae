import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../Components/ActionButton';
import { AppText } from '../../Components/AppText';
import { TextField } from '../../Components/TextField';
import { StepPage, type StepProps } from './StepPage';

const asTyped = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;

export function KeyStep({ flow, state: { picked, problem } }: StepProps<'key'>) {
  const { t } = useTranslation();
  const [key, setKey] = useState('');
  const [address, setAddress] = useState('');
  const { model, suffix, locked } = picked.device;
  const needsAddress = locked === 'keyAndAddress';
  const submit = () => flow.unlock({ key, address });
  const wrong = t(needsAddress ? 'pairing.key.wrongPair' : 'pairing.key.wrongKey');

  return (
    <StepPage part="connect" footer={<ActionButton label={t('link.continue')} onPress={submit} />}>
      <AppText role="heading" aria-level={2} variant="heading">
        {t('pairing.key.title')}
      </AppText>
      <AppText variant="small" tone="muted">
        {t('pairing.key.message', { sensor: `${model} ${suffix}` })}
      </AppText>
      <TextField
        {...asTyped}
        autoFocus
        label={t('pairing.key.label')}
        hint={t('pairing.key.hint')}
        error={
          problem === 'keyFormat'
            ? t('pairing.key.keyFormat')
            : problem === 'wrongKey'
              ? wrong
              : null
        }
        value={key}
        onChangeText={setKey}
        onSubmitEditing={submit}
      />
      {needsAddress && (
        <TextField
          {...asTyped}
          label={t('pairing.key.addressLabel')}
          hint={t('pairing.key.addressHint')}
          error={problem === 'addressFormat' ? t('pairing.key.addressFormat') : null}
          value={address}
          onChangeText={setAddress}
          onSubmitEditing={submit}
        />
      )}
    </StepPage>
  );
}
