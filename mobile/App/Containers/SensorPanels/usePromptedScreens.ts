import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useCameraRequest, useRingingAlarm } from '../../Stores/Behaviours';

/** Opens the screens that a sensor calls for, whichever screen is showing. */
export function usePromptedScreens() {
  const navigation = useNavigation();
  const isRinging = useRingingAlarm() !== undefined;
  const wantsCamera = useCameraRequest()[0] !== null;

  useEffect(() => {
    if (wantsCamera) {
      navigation.navigate('Camera');
    }
  }, [navigation, wantsCamera]);

  useEffect(() => {
    if (isRinging) {
      navigation.navigate('Alarm');
    }
  }, [navigation, isRinging]);
}
