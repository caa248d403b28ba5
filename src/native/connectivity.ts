import { addEventListener, configure } from '@react-native-community/netinfo';
import type { ConnectivityService } from '../shared/services/device';

// The app learns reachability from its own requests, so NetInfo need not poll a third party's server.
configure({ reachabilityShouldRun: () => false });

export const connectivity: ConnectivityService = {
  // `isConnected` is null while the state is unknown.
  watchConnection: (listener) => addEventListener(({ isConnected }) => listener(isConnected ?? true)),
};
