import NetInfo from '@react-native-community/netinfo';

// Left alone, netinfo polls a web address to test the connection. The system's own word is enough.
NetInfo.configure({ reachabilityShouldRun: () => false });

let connected = true;

/** A pair for `useSyncExternalStore`. `isConnected` is kept current while anything subscribes. */
export const network = {
  /** An unknown state counts as connected, so that nothing is disabled on a guess. */
  isConnected: (): boolean => connected,
  subscribe: (listener: () => void): (() => void) =>
    NetInfo.addEventListener(({ isConnected }) => {
      connected = isConnected !== false;
      listener();
    }),
};
