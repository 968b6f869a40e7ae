import { Platform } from 'react-native';

export const isAndroid = Platform.OS === 'android';

/** Declares tests in one of the two Jest projects only. */
export const onAndroid = declare => isAndroid && declare();
export const onIos = declare => !isAndroid && declare();
