import type { TextInputProps } from 'react-native';

/** On a phone, Return starts a new line. */
export const sendOnEnter = (_send: () => void): TextInputProps => ({});
