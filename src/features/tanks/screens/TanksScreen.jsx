import Cylinder from "lucide-react-native/icons/cylinder";
import { useCallback } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import QueryFallback from "@shared/components/QueryFallback";
import ScreenLayout from "@shared/components/ScreenLayout";
import StaleBanner from "@shared/components/StaleBanner";
import { useHasPermission, useServerTime } from "@shared/hooks/runtime";
import { usePullToRefresh } from "@shared/hooks/usePullToRefresh";
import { MAY } from "@shared/rules/permissions";
import { space } from "@shared/theme/tokens";
import TankCard from "../components/TankCard";
import { useTanks } from "../services/useTanks";

const MIN_CARD_WIDTH = 168;
const EMPTY_STATE = {
  icon: Cylinder,
  message: "No tanks yet — create one in the full interface.",
  path: "/tanks",
};

const formatOccupancy = (tanks) =>
  `${tanks.filter(({ currentBatch }) => currentBatch).length} of ${tanks.length} in use`;

const TanksScreen = ({ navigation, paneWidth }) => {
  const tanks = useTanks();
  const now = useServerTime();
  const canLogReadings = useHasPermission(MAY.logReadings);
  const refreshControl = usePullToRefresh(tanks.refetch);
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(
    1,
    Math.floor(
      ((paneWidth ?? width) - space.gutter) / (MIN_CARD_WIDTH * fontScale),
    ),
  );

  const openTank = useCallback(
    ({ id, currentBatchId }) =>
      canLogReadings || !currentBatchId
        ? navigation.navigate("AddReading", { tankId: id })
        : navigation.navigate("Batch", { id: currentBatchId }),
    [canLogReadings, navigation],
  );

  return (
    <ScreenLayout
      title="Tanks"
      subtitle={tanks.data?.length > 0 && formatOccupancy(tanks.data)}
      isFullWidth
    >
      <FlatList
        key={columnCount}
        numColumns={columnCount}
        data={tanks.data}
        initialNumToRender={5}
        windowSize={5}
        refreshControl={refreshControl}
        contentContainerStyle={styles.grid}
        ListHeaderComponent={
          <View style={styles.header}>
            <StaleBanner query={tanks} />
            <View />
          </View>
        }
        ListEmptyComponent={<QueryFallback query={tanks} empty={EMPTY_STATE} />}
        renderItem={({ item }) => (
          <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <TankCard tank={item} now={now} onOpen={openTank} />
          </View>
        )}
      />
    </ScreenLayout>
  );
};

export default TanksScreen;

const HALF_GAP = space.md / 2;

const styles = StyleSheet.create({
  grid: { paddingHorizontal: space.gutter - HALF_GAP },
  header: { gap: space.md, paddingHorizontal: HALF_GAP },
  cell: { paddingHorizontal: HALF_GAP, paddingBottom: space.md },
});
