import Banner from "@shared/components/Banner";
import PropertyRow from "@shared/components/PropertyRow";
import SummaryCard from "@shared/components/SummaryCard";
import RecordDetail from "@shared/components/RecordDetail";
import RowGroup from "@shared/components/RowGroup";
import ScanNextButton from "@shared/components/ScanNextButton";
import ScreenLayout from "@shared/components/ScreenLayout";
import { expiryBadge, showDate } from "@shared/rules/dates";
import { showNumber } from "@shared/rules/numbers";
import { useLot } from "../services/useLots";

const LotScreen = ({
  route: {
    params: { id, warning },
  },
  navigation,
}) => (
  <ScreenLayout title="Lot" footer={<ScanNextButton />}>
    <RecordDetail query={useLot(id)} webPath={`/lots/${id}`}>
      {(lot) => (
        <>
          {warning ? <Banner tone="amber">{warning}</Banner> : null}
          <SummaryCard
            overline={lot.item.name}
            name={lot.code}
            value={showNumber(lot.quantity)}
            unit={`${lot.item.unit} left`}
            badge={expiryBadge(lot.bestBefore)}
          />
          <RowGroup>
            <PropertyRow
              label="Best before"
              value={lot.bestBefore && showDate(lot.bestBefore)}
            />
            <PropertyRow label="Location" value={lot.location} />
            <PropertyRow
              label="Product"
              value={lot.item.name}
              onPress={() => navigation.navigate("Product", { id: lot.itemId })}
            />
            <PropertyRow
              label="Batch"
              value={lot.batchCode}
              onPress={
                lot.batchId &&
                (() => navigation.navigate("Batch", { id: lot.batchId }))
              }
            />
          </RowGroup>
        </>
      )}
    </RecordDetail>
  </ScreenLayout>
);

export default LotScreen;
