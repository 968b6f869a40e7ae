import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../Components/Page';
import { StepBar } from '../../Components/Pairing/StepBar';
import type { PairingFlow } from '../../Services/Pairing/flow';
import type { StateAt, Step } from '../../Services/Pairing/machine';

export interface StepProps<At extends Step> {
  flow: PairingFlow;
  state: StateAt<At>;
}

const parts = ['find', 'connect', 'name'] as const;

interface Props extends Omit<ComponentProps<typeof Page>, 'title' | 'header'> {
  part?: (typeof parts)[number];
}

export function StepPage({ part, ...page }: Props) {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const bar = part && (
    <StepBar
      label={t(`pairing.parts.${part}`)}
      step={parts.indexOf(part) + 1}
      steps={parts.length}
    />
  );
  return <Page title={t('pairing.title')} onBack={goBack} header={bar} {...page} />;
}
