import { Platform } from 'react-native';

/** Defines tests only under one preset, so that the other reports none as skipped. */
export function describePlatform(platform: 'ios' | 'android', defineTests: () => void) {
  if (Platform.OS === platform) describe(`on ${platform}`, defineTests);
}
