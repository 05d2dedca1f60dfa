// The phone's connection, as the system reports it.
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Connection, Network } from './network.types';

// Left alone, the library polls a Google address, every five seconds when it gets no answer.
NetInfo.configure({ reachabilityShouldRun: () => false });

const toConnection = (state: NetInfoState): Connection => ({
  online: state.isConnected !== false,
  cellular: state.type === 'cellular',
});

export const network: Network = {
  current: async () => toConnection(await NetInfo.fetch()),
  subscribe(listener) {
    let last: Connection | undefined;
    return NetInfo.addEventListener(state => {
      const next = toConnection(state);
      if (next.online !== last?.online || next.cellular !== last.cellular) listener((last = next));
    });
  },
};
