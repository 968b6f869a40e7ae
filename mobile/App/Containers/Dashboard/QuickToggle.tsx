import type { Sensor } from '@sensor-companion/core/model';
import { useDropMessage } from '../../Components/DropMessage';
import type { ListRowProps } from '../../Components/ListRow';
import { ToggleRow } from '../../Components/Toggle';
import { useReadOnly } from '../../Stores/Connection';
import { useChangeSettings } from '../../Stores/Settings';

interface Props extends Pick<ListRowProps, 'title' | 'icon'> {
  sensor: Sensor;
  field: 'notifications' | 'soundAlerts';
}

/** Moves at once and saves by itself. If the save fails, it moves back and says why. */
export function QuickToggle({ sensor, field, ...row }: Props) {
  const drop = useDropMessage();
  const { mutateAsync, isPending, variables } = useChangeSettings(sensor.id);
  const save = (value: boolean) =>
    mutateAsync({ [field]: value }).catch(({ message }: Error) =>
      drop({ text: message, failed: true }),
    );
  return (
    <ToggleRow
      {...row}
      value={(isPending ? variables[field] : undefined) ?? sensor[field]}
      disabled={useReadOnly()}
      onChange={save}
    />
  );
}
