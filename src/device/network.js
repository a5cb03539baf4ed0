import NetInfo from "@react-native-community/netinfo";

// Signal strength is left out: it changes constantly and does not affect routing.
const getNetworkKey = ({ type, isConnected, details }) =>
  JSON.stringify([type, isConnected, details?.ipAddress]);

export const createNetwork = () => {
  // By default NetInfo polls a Google URL on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: (listener) => {
      // NetInfo's first event reports the current state and not a change.
      let previousKey = null;
      return NetInfo.addEventListener((state) => {
        const key = getNetworkKey(state);
        const hasChanged = previousKey !== null && key !== previousKey;
        previousKey = key;
        if (hasChanged) listener();
      });
    },
  };
};
