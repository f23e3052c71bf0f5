import { Platform } from 'react-native';
import type { MapGateways } from '../gateways/map.gateways';
import { GoogleMapView } from './GoogleMapView';

export const googleMapsApiKey =
  Platform.OS === 'ios'
    ? process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY
    : process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY;

// Without a key, Android crashes when the map mounts.
export const mapAdapters: MapGateways = { MapView: googleMapsApiKey ? GoogleMapView : null };
