// Small values that belong to the phone, and not to an account's database.
import AsyncStorage from '@react-native-async-storage/async-storage';

export const readStored = async (key) => JSON.parse(await AsyncStorage.getItem(key));

/** Null forgets it. A full disk must not keep the owner from opening, syncing or erasing records. */
export const writeStored = (key, value) =>
  (value === null
    ? AsyncStorage.removeItem(key)
    : AsyncStorage.setItem(key, JSON.stringify(value))
  ).catch((error) => console.error(error));
