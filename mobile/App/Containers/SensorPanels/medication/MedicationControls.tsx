import { useNavigation } from '@react-navigation/native';
import type { Sensor } from '@sensor-companion/core/model';
import { doseRecords, type Dose, type MedSchedule } from '@sensor-companion/core/sensorTypes';
import { dayAround } from '@sensor-companion/core/time';
import { AppText } from '../../../Components/AppText';
import { Icon } from '../../../Components/Icon';
import { ListRow } from '../../../Components/ListRow';
import { Loading } from '../../../Components/Loading';
import { Section } from '../../../Components/Section';
import { useRecentRecords } from '../../../Stores/Records';
import { useWording } from '../useWording';
import { timesText } from './timesText';

const marks = {
  taken: { name: 'check-circle', tone: 'good' },
  takenLate: { name: 'clock-check-outline', tone: 'accentLine' },
  missed: { name: 'close-circle', tone: 'bad' },
  pending: { name: 'circle-outline', tone: 'outline' },
} as const;

function DoseRow({ dose: { dueAt, status, late, takenAt } }: { dose: Dose }) {
  const { t, format } = useWording();
  const outcome = late ? 'takenLate' : status;
  return (
    <ListRow
      icon="pill"
      title={format.date(dueAt, 'time')}
      detail={t(`medication.${outcome}`, { when: format.date(takenAt ?? dueAt, 'time') })}
      trailing={<Icon {...marks[outcome]} />}
    />
  );
}

function TodaysDoses({ sensor }: { sensor: Sensor }) {
  const { t, format, now } = useWording();
  const { records, isKnown, load } = useRecentRecords(sensor, doseRecords);
  if (!isKnown) {
    return load.state === 'loading' ? (
      <Loading />
    ) : (
      <ListRow
        icon="refresh"
        title={t('medication.loadFailed')}
        detail={t('common.retry')}
        onPress={load.retry}
      />
    );
  }
  const { from, to } = dayAround(now, format.reader.timeZone);
  const today = records.filter(({ dueAt }) => dueAt >= from && dueAt < to);
  return today.length === 0 ? (
    <AppText>{t('medication.noneToday')}</AppText>
  ) : (
    today.map(dose => <DoseRow key={dose.id} dose={dose} />)
  );
}

export function MedicationControls({ sensor }: { sensor: Sensor }) {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const { times, timeZone } = sensor.config as MedSchedule;
  const zone = timeZone === format.reader.timeZone ? '' : ` (${timeZone})`;
  return (
    <Section title={t('medication.today')}>
      <TodaysDoses sensor={sensor} />
      <ListRow
        icon="calendar-clock-outline"
        title={t('medication.schedule')}
        detail={times.length > 0 ? timesText(times, format) + zone : t('medication.noSchedule')}
        onPress={() => navigation.navigate('SensorSettings', { sensorId: sensor.id })}
      />
    </Section>
  );
}
