import SummaryCard from "@shared/components/SummaryCard";
import PropertyRow from "@shared/components/PropertyRow";
import RecordDetail from "@shared/components/RecordDetail";
import RowGroup from "@shared/components/RowGroup";
import ScanNextButton from "@shared/components/ScanNextButton";
import ScreenLayout from "@shared/components/ScreenLayout";
import { expiryBadge, showDate } from "@shared/rules/dates";
import { showNumber } from "@shared/rules/numbers";
import { stateBadge } from "@shared/rules/states";
import { dotted } from "@shared/rules/text";
import { useKeg } from "../services/useLots";

const KegScreen = ({
  route: {
    params: { id },
  },
  navigation,
}) => (
  <ScreenLayout title="Keg" footer={<ScanNextButton />}>
    <RecordDetail query={useKeg(id)} webPath={`/kegs/${id}`}>
      {({ code, sizeL, state, lot }) => (
        <>
          <SummaryCard
            overline={lot?.item.name ?? "No beer in it"}
            name={code}
            value={showNumber(sizeL)}
            unit="L"
            badge={stateBadge(state)}
          />
          <RowGroup>
            <PropertyRow
              label="Lot"
              value={lot?.code}
              onPress={
                lot && (() => navigation.navigate("Lot", { id: lot.id }))
              }
            />
            {lot?.bestBefore ? (
              <PropertyRow
                label="Best before"
                value={dotted(
                  showDate(lot.bestBefore),
                  expiryBadge(lot.bestBefore).label,
                )}
              />
            ) : null}
          </RowGroup>
        </>
      )}
    </RecordDetail>
  </ScreenLayout>
);

export default KegScreen;
