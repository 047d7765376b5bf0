import * as Location from 'expo-location';
import { Refusal, refuseUnless } from '../../rules/refusal';

const PATIENCE_MS = 20_000;

/** Where the phone is now, as `{ lat, lon }`. `canType` says that the screen has an address field to fall back on. */
export async function locate({ canType = true } = {}) {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  refuseUnless(
    granted,
    `Location is turned off for this app. ${canType ? 'Type the address instead.' : "Allow it in the phone's settings, then try again."}`,
  );
  let timer;
  try {
    const { coords } = await Promise.race([
      // High uses GPS, which needs no signal. maximumAge stops a browser reusing an old fix.
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High, maximumAge: 0 }),
      new Promise((_, reject) => (timer = setTimeout(reject, PATIENCE_MS))),
    ]);
    return { lat: coords.latitude, lon: coords.longitude };
  } catch {
    throw new Refusal(
      `No location fix. Try again in the open${canType ? ', or type the address' : ''}.`,
    );
  } finally {
    clearTimeout(timer);
  }
}
