import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';

import type { PositionProblem } from './position';

/** Sets whether the next request may show the permission question. Returns why it should not be made, if so. */
export async function preparePosition(mayAsk: boolean): Promise<PositionProblem | null> {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: !mayAsk,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
  if (mayAsk || Platform.OS !== 'android') return null;
  // Unless it may ask, the library reports a missing Android permission as "no provider".
  const allowed = await PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION);
  return allowed ? null : 'denied';
}
