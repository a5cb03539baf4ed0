import Cylinder from "lucide-react-native/icons/cylinder";
import { useState } from "react";
import { useTanks } from "@features/tanks/services/useTanks";
import QueryFallback from "@shared/components/QueryFallback";
import ScreenLayout from "@shared/components/ScreenLayout";
import { dotted } from "@shared/rules/text";
import ReadingForm from "../components/ReadingForm";

const AddReadingScreen = ({ route, navigation }) => {
  const { tankId, isFromBatch } = route.params;
  const tanks = useTanks();
  const queriedTank = tanks.data?.find(({ id }) => id === tankId);
  // Retains the last tank with a batch, so a refetch that empties it does not unmount the
  // form.
  const [tank, setTank] = useState(queriedTank);
  if (
    queriedTank?.currentBatch &&
    queriedTank.currentBatchId !== tank?.currentBatchId
  )
    setTank(queriedTank);
  const batch = tank?.currentBatch;

  if (!batch) {
    const empty = {
      icon: Cylinder,
      message: `${queriedTank?.name} is empty, and a reading belongs to a batch. Put a batch in it in the full interface.`,
      path: `/tanks/${tankId}`,
    };
    return (
      <ScreenLayout title="Add reading" subtitle={queriedTank?.name}>
        <QueryFallback query={{ ...tanks, data: queriedTank }} empty={empty} />
      </ScreenLayout>
    );
  }

  const { lastValues } = queriedTank?.currentBatch ? queriedTank : tank;
  return (
    <ReadingForm
      title="Add reading"
      reading={{ batchId: batch.id, tankId }}
      tankLabel={dotted(tank.name, batch.recipeName, batch.code)}
      lastValues={lastValues}
      onSaved={() =>
        isFromBatch
          ? navigation.goBack()
          : navigation.replace("Batch", { id: batch.id })
      }
    />
  );
};

export default AddReadingScreen;
