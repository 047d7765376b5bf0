import Constants from 'expo-constants';

export const BACKEND_URL = Constants.expoConfig?.extra?.backendUrl;
