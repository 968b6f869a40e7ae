import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAlertTaps } from '../../Stores/Alerts';

/** Opens the sensor of a tapped alert. Place it after the stack, which must be mounted first. */
export function AlertTaps() {
  const navigation = useNavigation();
  useAlertTaps(
    useCallback(sensorId => navigation.navigate('Dashboard', { sensorId }), [navigation]),
  );
  return null;
}
