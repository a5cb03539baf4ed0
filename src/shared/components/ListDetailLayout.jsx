import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useIsWide } from "@shared/hooks/useIsWide";
import { space } from "@shared/theme/tokens";
import RecordList from "./RecordList";
import ScreenLayout from "./ScreenLayout";
import SplitLayout from "./SplitLayout";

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
  const records = listProps.query.data ?? [];
  const selectedRecord = isWide
    ? (records.find(({ id }) => id === selectedId) ?? records[0])
    : null;

  const openRecord = (id) => {
    if (isWide) setSelectedId(id);
    else navigation.navigate(detailRoute, { id });
  };
  const renderDetail = () => (
    <DetailScreen
      key={selectedRecord.id}
      route={{ params: { id: selectedRecord.id } }}
      navigation={navigation}
    />
  );

  return (
    <SplitLayout renderPane={selectedRecord && renderDetail}>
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
    </SplitLayout>
  );
};

export default ListDetailLayout;

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.gutter, paddingBottom: space.md },
});
