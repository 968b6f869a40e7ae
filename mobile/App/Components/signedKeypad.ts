import { Platform } from 'react-native';

/** Has a minus and a decimal sign. The number pads of iOS lack the minus. */
export const signedKeypad = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
