import { Platform } from 'react-native';

/** Defines the suite only in the Jest project of that platform, so none is reported as skipped. */
export function describeOnPlatform(platform, defineSuite) {
  if (Platform.OS === platform) describe(`on ${platform}`, defineSuite);
}
