import { useDeferredValue } from "react";
import SavedBanner from "@features/readings/components/SavedBanner";
import { useTanks } from "@features/tanks/services/useTanks";
import { findNextTank } from "@features/tanks/utils/round";
import ActionButton from "@shared/components/ActionButton";
import ButtonRow from "@shared/components/ButtonRow";
import QueryFallback from "@shared/components/QueryFallback";
import Pill from "@shared/components/Pill";
import ScreenLayout from "@shared/components/ScreenLayout";
import { useHasPermission } from "@shared/hooks/runtime";
import { daysUntil, showDate } from "@shared/rules/dates";
import { MAY } from "@shared/rules/permissions";
import { stateBadge } from "@shared/rules/states";
import { dotted } from "@shared/rules/text";
import BatchReadings from "../components/BatchReadings";
import { useBatch } from "../services/useBatches";

const BatchScreen = ({ route, navigation }) => {
  const { id } = route.params;
  const tanks = useTanks();
  const tank = tanks.data?.find(({ currentBatchId }) => currentBatchId === id);
  const query = useBatch(
    id,
    tank && { record: tank.currentBatch, updatedAt: tanks.dataUpdatedAt },
  );
  const canLogReadings = useHasPermission(MAY.logReadings);
  // Defers the chart, so the confirmation and "Next tank" render first.
  const isFirstRenderDone = useDeferredValue(true, false);
  const batch = query.data;

  if (!batch) {
    return (
      <ScreenLayout title="Batch">
        <QueryFallback query={query} />
      </ScreenLayout>
    );
  }

  const nextTank = tank && findNextTank(tanks.data, tank.id);
  // Replacing keeps the stack shallow during a round. A tablet pane has no route to
  // replace.
  const openScreen =
    route.name === "Batch" ? navigation.replace : navigation.navigate;
  const age = tank
    ? `day ${Math.max(0, -daysUntil(batch.brewDate))}`
    : showDate(batch.brewDate);

  return (
    <ScreenLayout
      title={batch.recipeName}
      subtitle={dotted(batch.code, tank?.name ?? batch.tankName, age)}
      trailing={<Pill {...stateBadge(batch.status)} />}
      footer={
        tank &&
        canLogReadings && (
          <>
            <SavedBanner batchId={id} />
            <ButtonRow>
              {nextTank && (
                <ActionButton
                  variant="secondary"
                  label={`Next tank: ${nextTank.name}`}
                  onPress={() =>
                    openScreen("AddReading", { tankId: nextTank.id })
                  }
                />
              )}
              <ActionButton
                label="Add reading"
                onPress={() =>
                  navigation.navigate("AddReading", {
                    tankId: tank.id,
                    isFromBatch: true,
                  })
                }
              />
            </ButtonRow>
          </>
        )
      }
    >
      {isFirstRenderDone && (
        <BatchReadings id={id} refetchBatch={query.refetch} />
      )}
    </ScreenLayout>
  );
};

export default BatchScreen;
