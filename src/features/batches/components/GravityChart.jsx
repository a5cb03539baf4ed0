import { memo, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import Card from "@shared/components/Card";
import ThemedText from "@shared/components/ThemedText";
import { useUnits } from "@shared/hooks/runtime";
import { showMoment } from "@shared/rules/dates";
import { showReading } from "@shared/rules/readings";
import { dotted } from "@shared/rules/text";
import { scalesFor } from "@shared/rules/units";
import { space } from "@shared/theme/tokens";
import { computeChartLayout, findNearestPoint } from "../utils/chartLayout";
import { describeChart } from "../utils/chartDescription";
import GravityPlot from "./GravityPlot";

const HEIGHT = 176;

/** Charts a non-empty `curve`. A touch shows the values of the nearest reading. */
const GravityChart = ({ curve }) => {
  const units = useUnits();
  const scale = scalesFor(units).gravitySG;
  const [width, setWidth] = useState(0);
  const [selectedId, setSelectedId] = useState(null);
  const layout = useMemo(
    () => (width > 0 ? computeChartLayout(curve, scale, width, HEIGHT) : null),
    [curve, scale, width],
  );
  const selectedPoint = layout?.points.find(
    ({ reading }) => reading.id === selectedId,
  );
  const selectPoint = ({ nativeEvent }) =>
    setSelectedId(
      findNearestPoint(layout.points, nativeEvent.locationX).reading.id,
    );
  const selectedReading = selectedPoint?.reading;

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={describeChart(curve, scale)}
        style={styles.plot}
        onLayout={({ nativeEvent }) =>
          setWidth((previousWidth) => nativeEvent.layout.width || previousWidth)
        }
        onStartShouldSetResponder={() => layout !== null}
        onResponderGrant={selectPoint}
        onResponderMove={selectPoint}
      >
        {layout && (
          <GravityPlot
            layout={layout}
            selectedPoint={selectedPoint}
            width={width}
            height={HEIGHT}
          />
        )}
      </View>
      {selectedReading && (
        <ThemedText role="status" variant="section" style={styles.readout}>
          {dotted(
            showReading(selectedReading, units),
            showMoment(selectedReading.takenAt),
            selectedReading.queueState && "Pending",
          )}
        </ThemedText>
      )}
    </Card>
  );
};

export default memo(GravityChart);

const styles = StyleSheet.create({
  card: { padding: space.sm },
  plot: { height: HEIGHT, pointerEvents: "box-only" },
  readout: { padding: space.xs, textAlign: "center" },
});
