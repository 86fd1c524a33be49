import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Whether this build was given a Google Maps key for the platform that it runs on. */
export function hasGoogleMapsApiKey(): boolean {
  return Boolean(Constants.expoConfig?.extra?.googleMapsApiKey?.[Platform.OS]);
}
