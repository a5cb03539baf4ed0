import { useNavigation } from "@react-navigation/native";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import { QUEUE_BADGES } from "@features/readings/utils/queueBadges";
import FullInterfaceRow from "@shared/components/FullInterfaceRow";
import RecordList from "@shared/components/RecordList";
import { useServerTime, useUnits } from "@shared/hooks/runtime";
import { buildReadingRow } from "@shared/rules/rows";
import { useBatchReadings } from "../services/useBatches";
import FermentationSummary from "./FermentationSummary";
import GravityChart from "./GravityChart";

const BatchReadings = ({ id, refetchBatch }) => {
  const navigation = useNavigation();
  const { list, readings, curve, refetch } = useBatchReadings(id);
  const units = useUnits();
  const now = useServerTime();

  return (
    <RecordList
      query={list}
      records={readings}
      initialNumToRender={5}
      onRefresh={() => Promise.all([refetch(), refetchBatch()])}
      header={
        curve?.length > 0 && (
          <>
            <FermentationSummary curve={curve} />
            <GravityChart curve={curve} />
          </>
        )
      }
      getHeading={() => "Readings"}
      buildRow={(reading) => ({
        ...buildReadingRow(reading, units, now),
        badge: QUEUE_BADGES[reading.queueState],
        onPress:
          reading.queueState && (() => navigation.navigate("PendingReadings")),
      })}
      empty={{ icon: FlaskConical, message: "No readings yet." }}
      footer={<FullInterfaceRow path={`/batches/${id}`} />}
    />
  );
};

export default BatchReadings;
