import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { MINUTE, SECOND } from '../../../contract/time';
import type { LocationService } from '../device';

async function askPermission(): Promise<boolean> {
  const answer =
    Platform.OS === 'ios'
      ? await Geolocation.requestAuthorization('whenInUse')
      : await PermissionsAndroid.request(
          'android.permission.ACCESS_COARSE_LOCATION',
        );
  return answer === 'granted';
}

export const location: LocationService = {
  async locate() {
    if (!(await askPermission())) {
      return null;
    }
    return new Promise(resolve =>
      Geolocation.getCurrentPosition(
        position => resolve(position.coords),
        () => resolve(null),
        { timeout: 10 * SECOND, maximumAge: 10 * MINUTE },
      ),
    );
  },
};
