import ShieldCheck from "lucide-react-native/icons/shield-check";
import RecordList from "@shared/components/RecordList";
import ScreenLayout from "@shared/components/ScreenLayout";
import { checkRow } from "@shared/rules/rows";
import { dotted } from "@shared/rules/text";
import { useChecks } from "../services/useHaccp";

const buildHistoryRow = (record) => {
  const row = checkRow(record);
  return { ...row, title: dotted(record.pointName, row.title) };
};

const HaccpHistoryScreen = () => (
  <ScreenLayout title="HACCP history">
    <RecordList
      query={useChecks()}
      buildRow={buildHistoryRow}
      empty={{
        icon: ShieldCheck,
        message: "No checks yet. Open a control point to record one.",
        path: "/haccp",
      }}
    />
  </ScreenLayout>
);

export default HaccpHistoryScreen;
