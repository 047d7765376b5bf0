import { Linking } from 'react-native';

export const openPhoneSettings = () => Linking.openSettings();
