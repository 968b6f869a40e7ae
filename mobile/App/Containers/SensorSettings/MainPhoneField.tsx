import { useTranslation } from 'react-i18next';
import { ChoiceTiles } from '../../Components/ChoiceTiles';
import { FieldRow } from '../../Components/FieldRow';
import { ListRow } from '../../Components/ListRow';
import { useAccount } from '../../Stores/Account';
import { useHousehold } from '../../Stores/RuntimeProvider';
import type { SettingsFieldsProps } from '../SensorPanels/SensorPanel';

export function MainPhoneField({ settings, change, errors, sensor }: SettingsFieldsProps) {
  const { t } = useTranslation();
  const { deviceId } = useHousehold().session;
  const { devices = [], members = [] } = useAccount().data ?? {};
  const others = devices
    .filter(({ id }) => id !== deviceId)
    .map(({ id, name, userId }) => ({
      id,
      title: name,
      detail: members.find(member => member.id === userId)?.email,
    }));
  if (
    others.length === 0 &&
    sensor?.mainDeviceId === deviceId &&
    settings.mainDeviceId === deviceId
  ) {
    return (
      <ListRow title={t('settings.mainPhone.title')} detail={t('settings.mainPhone.thisPhone')} />
    );
  }
  const phones = [{ id: deviceId, title: t('settings.mainPhone.thisPhone') }, ...others];
  return (
    <FieldRow
      title={t('settings.mainPhone.title')}
      error={errors.mainDeviceId}
      note={t('settings.mainPhone.explanation')}
    >
      <ChoiceTiles
        stacked
        label={t('settings.mainPhone.title')}
        tiles={phones.map(phone => ({ ...phone, icon: 'cellphone' }))}
        chosenId={settings.mainDeviceId}
        onChoose={mainDeviceId => change({ mainDeviceId })}
      />
    </FieldRow>
  );
}
