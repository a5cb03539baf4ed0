import Beer from "lucide-react-native/icons/beer";
import { useState } from "react";
import ListDetailLayout from "@shared/components/ListDetailLayout";
import StatusFilter from "@shared/components/StatusFilter";
import { batchRow } from "@shared/rules/rows";
import { BATCH_STATUSES } from "@shared/rules/states";
import { useBatches } from "../services/useBatches";
import BatchScreen from "./BatchScreen";

const BatchesScreen = () => {
  const [status, setStatus] = useState();
  return (
    <ListDetailLayout
      isRoot
      title="Batches"
      query={useBatches(status)}
      controls={
        <StatusFilter
          statuses={BATCH_STATUSES}
          value={status}
          onChange={setStatus}
        />
      }
      buildRow={batchRow}
      empty={{
        icon: Beer,
        message: status
          ? `No batch is ${status}.`
          : "No batches yet — create one in the full interface.",
        path: "/batches",
      }}
      detailRoute="Batch"
      DetailScreen={BatchScreen}
    />
  );
};

export default BatchesScreen;
