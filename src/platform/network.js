import NetInfo from '@react-native-community/netinfo';

const convertState = ({ isConnected, type }) => ({
  isOnline: isConnected !== false,
  isCellular: type === 'cellular',
});

export function createNetwork() {
  // The default reachability probe polls a Google server, and reports slow networks as offline.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // Until the first native report, assume the connection that costs the listener least.
  let state = { isOnline: true, isCellular: true };
  NetInfo.addEventListener(netInfo => {
    state = convertState(netInfo);
  });

  return {
    getState: () => state,
    subscribe: listener =>
      NetInfo.addEventListener(netInfo => listener(convertState(netInfo))),
  };
}
