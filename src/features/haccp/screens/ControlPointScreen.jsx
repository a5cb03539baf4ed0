import ShieldCheck from "lucide-react-native/icons/shield-check";
import ActionButton from "@shared/components/ActionButton";
import PropertyRow from "@shared/components/PropertyRow";
import FullInterfaceRow from "@shared/components/FullInterfaceRow";
import Pill from "@shared/components/Pill";
import RecordList from "@shared/components/RecordList";
import RowGroup from "@shared/components/RowGroup";
import ScreenLayout from "@shared/components/ScreenLayout";
import { useHasPermission, useServerTime } from "@shared/hooks/runtime";
import { showDue } from "@shared/rules/dates";
import { pointBadge, showLimits } from "@shared/rules/haccp";
import { MAY } from "@shared/rules/permissions";
import { checkRow } from "@shared/rules/rows";
import { useChecks, useControlPoint } from "../services/useHaccp";

const ControlPointScreen = ({ route, navigation }) => {
  const { id } = route.params;
  const { data: point, refetch } = useControlPoint(id);
  const checks = useChecks(id);
  const canRecordChecks = useHasPermission(MAY.recordHaccp);
  const now = useServerTime();
  const badge = point && pointBadge(point, now);

  return (
    <ScreenLayout
      title={point?.name ?? "Control point"}
      trailing={badge && <Pill {...badge} />}
      footer={
        canRecordChecks && (
          <ActionButton
            label="Record check"
            onPress={() => navigation.navigate("RecordCheck", { id })}
          />
        )
      }
    >
      <RecordList
        query={checks}
        onRefresh={() => Promise.all([refetch(), checks.refetch()])}
        header={
          point && (
            <>
              <RowGroup>
                <PropertyRow label="Limits" value={showLimits(point)} />
                <PropertyRow label="Frequency" value={point.frequency} />
                {point.dueAt ? (
                  <PropertyRow
                    label="Next check"
                    value={showDue(point.dueAt, now)}
                  />
                ) : null}
              </RowGroup>
              <FullInterfaceRow path={`/haccp/${id}`} />
            </>
          )
        }
        getHeading={() => "History"}
        buildRow={checkRow}
        empty={{ icon: ShieldCheck, message: "No checks yet." }}
      />
    </ScreenLayout>
  );
};

export default ControlPointScreen;
