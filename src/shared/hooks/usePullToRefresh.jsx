import { useState } from "react";
import { RefreshControl } from "react-native";
import { colors } from "@shared/theme/tokens";

/** Returns a `refreshControl` that spins for a pull but not for a background refetch. */
export const usePullToRefresh = (refetch) => {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const handleRefresh = () => {
    setIsRefreshing(true);
    refetch().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.muted}
    />
  );
};
