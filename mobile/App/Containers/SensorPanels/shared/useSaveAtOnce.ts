import type { SettingsChange } from '@sensor-companion/core/model';
import { useDropMessage } from '../../../Components/DropMessage';
import { useReadOnly } from '../../../Stores/Connection';
import { useChangeSettings } from '../../../Stores/Settings';

/** For a control on the Dashboard, which has no Save button. */
export function useSaveAtOnce(sensorId: string) {
  const { mutate, isPending, variables } = useChangeSettings(sensorId);
  const showMessage = useDropMessage();
  return {
    readOnly: useReadOnly(),
    underWay: isPending ? variables : undefined,
    save: (change: SettingsChange) =>
      mutate(change, { onError: ({ message }) => showMessage({ text: message, failed: true }) }),
  };
}
