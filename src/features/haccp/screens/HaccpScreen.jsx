import Clock from "lucide-react-native/icons/clock";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import ListDetailLayout from "@shared/components/ListDetailLayout";
import RecordRow from "@shared/components/RecordRow";
import RowGroup from "@shared/components/RowGroup";
import { useServerTime } from "@shared/hooks/runtime";
import { pointRow } from "@shared/rules/rows";
import { useControlPoints } from "../services/useHaccp";
import ControlPointScreen from "./ControlPointScreen";

const EMPTY_STATE = {
  icon: ShieldCheck,
  message: "No control points yet — create one in the full interface.",
  path: "/haccp",
};

const HaccpScreen = ({ navigation }) => {
  const points = useControlPoints();
  const now = useServerTime();
  return (
    <ListDetailLayout
      title="HACCP"
      query={points}
      buildRow={(point) => pointRow(point, now)}
      empty={EMPTY_STATE}
      controls={
        points.data?.length > 0 && (
          <RowGroup>
            <RecordRow
              icon={Clock}
              title="History"
              detail="Every check, newest first"
              onPress={() => navigation.navigate("HaccpHistory")}
            />
          </RowGroup>
        )
      }
      detailRoute="ControlPoint"
      DetailScreen={ControlPointScreen}
    />
  );
};

export default HaccpScreen;
