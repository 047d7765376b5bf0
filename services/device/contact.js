// The phone's own call, text and map apps.
import { Linking, Platform } from 'react-native';
import { refuseUnless } from '../../rules/refusal';
import { dialable } from '../../rules/text/phone';

const open = (url, app) =>
  Linking.openURL(url).catch(async () => {
    // iOS asks before it calls, and reports Cancel just as it does a missing app.
    const hasApp = await Linking.canOpenURL(url).catch(() => false);
    refuseUnless(hasApp, `This phone has no app for ${app}.`);
  });

export const callPhone = (phone) => open(`tel:${dialable(phone)}`, 'calls');

export const textPhone = (phone) => open(`sms:${dialable(phone)}`, 'texts');

/** `place` is an address, or "lat,lon". */
export const showOnMap = (place) =>
  open(`${Platform.OS === 'ios' ? 'maps:' : 'geo:0,0'}?q=${encodeURIComponent(place)}`, 'maps');
