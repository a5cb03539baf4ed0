import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useIsWide } from "@shared/hooks/useIsWide";
import { colors, space } from "@shared/theme/tokens";
import RecordList from "./RecordList";
import ScreenLayout, { ScreenContainerContext } from "./ScreenLayout";

/**
 * A list screen. On a phone a row navigates to `detailRoute`, and on a tablet
 * `DetailScreen` renders beside the list. `controls` are fixed above the list.
 */
const ListDetailLayout = ({
  title,
  isRoot,
  controls,
  detailRoute,
  DetailScreen,
  buildRow,
  ...listProps
}) => {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const [selectedId, setSelectedId] = useState(null);
  const records = isWide ? listProps.query.data : null;
  const selectedRecord =
    records?.find(({ id }) => id === selectedId) ?? records?.[0];
  const openRecord = isWide
    ? setSelectedId
    : (id) => navigation.navigate(detailRoute, { id });

  return (
    <View style={styles.panes}>
      <View style={selectedRecord ? styles.narrowList : styles.fill}>
        <ScreenLayout title={title} isRoot={isRoot} isFullWidth>
          {controls ? <View style={styles.controls}>{controls}</View> : null}
          <RecordList
            {...listProps}
            buildRow={(record) => ({
              ...buildRow(record),
              isSelected: record === selectedRecord,
              onPress: () => openRecord(record.id),
            })}
          />
        </ScreenLayout>
      </View>
      {selectedRecord && (
        <ScreenContainerContext value="pane">
          <DetailScreen
            key={selectedRecord.id}
            route={{ params: { id: selectedRecord.id } }}
            navigation={navigation}
          />
        </ScreenContainerContext>
      )}
    </View>
  );
};

export default ListDetailLayout;

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  fill: { flex: 1 },
  narrowList: {
    width: "45%",
    maxWidth: 460,
    borderRightWidth: 1,
    borderRightColor: colors.line,
  },
  controls: { paddingHorizontal: space.gutter, paddingBottom: space.md },
});
