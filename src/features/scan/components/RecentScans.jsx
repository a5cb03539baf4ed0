import { useNavigation } from "@react-navigation/native";
import { ScrollView, StyleSheet } from "react-native";
import RecordRow from "@shared/components/RecordRow";
import RowGroup from "@shared/components/RowGroup";
import { useServerTime } from "@shared/hooks/runtime";
import { showAge } from "@shared/rules/dates";
import { dotted } from "@shared/rules/text";
import { useIsLandscape } from "../hooks/useIsLandscape";
import { useRecentScans } from "../services/lookup";
import { buildMatchRow, navigateToMatch } from "../utils/matchKinds";

const RecentScans = () => {
  const navigation = useNavigation();
  const recentScans = useRecentScans();
  const now = useServerTime();
  const isLandscape = useIsLandscape();
  if (recentScans.length === 0) return null;
  return (
    <ScrollView nestedScrollEnabled style={!isLandscape && styles.belowCamera}>
      <RowGroup>
        {recentScans.map((match) => {
          const row = buildMatchRow(match);
          return (
            <RecordRow
              key={match.refId}
              {...row}
              detail={dotted(
                row.detail,
                `scanned ${showAge(match.scannedAt, now)}`,
              )}
              onPress={() => navigateToMatch(navigation, match)}
            />
          );
        })}
      </RowGroup>
    </ScrollView>
  );
};

export default RecentScans;

// One and a half rows: the cut row signals scrolling, and the camera stays visible.
const styles = StyleSheet.create({ belowCamera: { maxHeight: 104 } });
