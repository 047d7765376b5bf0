import * as Location from 'expo-location';
import { Refusal, refuseUnless } from '../../rules/refusal';

const PATIENCE_MS = 20_000;

/** Where the phone is now, as `{ lat, lon }`. */
export async function locate() {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  refuseUnless(granted, 'Location is turned off for this app. Type the address instead.');
  let timer;
  try {
    const { coords } = await Promise.race([
      // High uses GPS, which needs no signal. maximumAge stops a browser reusing an old fix.
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High, maximumAge: 0 }),
      new Promise((_, reject) => (timer = setTimeout(reject, PATIENCE_MS))),
    ]);
    return { lat: coords.latitude, lon: coords.longitude };
  } catch {
    throw new Refusal('No location fix. Try again in the open, or type the address.');
  } finally {
    clearTimeout(timer);
  }
}
