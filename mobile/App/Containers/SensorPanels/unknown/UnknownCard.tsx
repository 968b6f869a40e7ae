import type { Sensor } from '@sensor-companion/core/model';
import { Banner } from '../../../Components/Banner';
import { ListRow } from '../../../Components/ListRow';
import { Section } from '../../../Components/Section';
import { useWording } from '../useWording';
import { lastSeenText } from '../vitals';

export function UnknownCard({ sensor }: { sensor: Sensor }) {
  const wording = useWording();
  const { t, format } = wording;
  const { batteryPct } = sensor;
  return (
    <>
      <Banner
        level="info"
        icon="help-circle-outline"
        title={t('panels.unknownTitle')}
        detail={t('panels.unknownDetail')}
      />
      <Section>
        <ListRow
          icon="battery-outline"
          title={t('panels.battery')}
          detail={batteryPct === null ? t('panels.batteryUnknown') : format.percent(batteryPct)}
        />
        <ListRow
          icon="clock-outline"
          title={t('panels.lastSeen')}
          detail={lastSeenText(sensor, wording)}
        />
      </Section>
    </>
  );
}
