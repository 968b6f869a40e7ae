import type { Sensor } from '@sensor-companion/core/model';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../Components/Dialog';
import { FieldError } from '../../Components/FieldError';
import { ListRow } from '../../Components/ListRow';
import { useExportFlow } from '../Export/useExportFlow';
import type { Removal } from './useRemoval';

interface Props {
  sensor: Sensor;
  removal: Removal;
  disabled: boolean;
}

/** Asks twice. Nothing changes before the second answer. */
export function RemoveSensor({ sensor, removal, disabled }: Props) {
  const { t } = useTranslation();
  const [step, setStep] = useState<'first' | 'second'>('first');
  const [asking, setAsking] = useState(false);
  const exporting = useExportFlow(sensor);
  const { name } = sensor;

  function ask() {
    removal.reset();
    setStep('first');
    setAsking(true);
  }

  const confirm = { label: t(`settings.remove.${step}Confirm`), look: 'danger' } as const;
  const actions = {
    first: [{ ...confirm, onPress: () => setStep('second') }],
    second: [
      { label: t('settings.remove.export'), onPress: () => exporting.start() },
      { ...confirm, busy: removal.isPending, onPress: () => removal.remove(name) },
    ],
  };

  return (
    <>
      <ListRow
        title={t('settings.remove.action')}
        tone="bad"
        trailing={null}
        disabled={disabled}
        onPress={ask}
      />
      <Dialog
        visible={asking}
        title={t(`settings.remove.${step}Title`, { name })}
        message={t(`settings.remove.${step}Message`, { name })}
        actions={actions[step]}
        onDismiss={() => removal.isPending || setAsking(false)}
      >
        <FieldError message={removal.failure} />
        {/* iOS shows a second dialog only from inside the first. */}
        {exporting.dialog}
      </Dialog>
    </>
  );
}
