import type { Sensor } from '@sensor-companion/core/model';
import { LastLocation } from './LastLocation';
import { RingButton } from './RingButton';

export function FinderControls({ sensor }: { sensor: Sensor }) {
  return (
    <>
      <RingButton sensorId={sensor.id} />
      <LastLocation sensor={sensor} />
    </>
  );
}
