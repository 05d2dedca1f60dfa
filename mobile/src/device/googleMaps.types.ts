// The parts of react-native-maps that the base map uses, or null where it cannot be shown.
import type * as Maps from 'react-native-maps';

export type GoogleMaps =
  (Pick<typeof Maps, 'Circle' | 'Marker' | 'Polyline' | 'PROVIDER_GOOGLE'> & { MapView: typeof Maps.default }) | null;
