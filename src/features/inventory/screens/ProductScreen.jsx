import { useLots } from "@features/lots/services/useLots";
import ActionButton from "@shared/components/ActionButton";
import Banner from "@shared/components/Banner";
import ButtonRow from "@shared/components/ButtonRow";
import PropertyRow from "@shared/components/PropertyRow";
import FullInterfaceRow from "@shared/components/FullInterfaceRow";
import SummaryCard from "@shared/components/SummaryCard";
import QueryFallback from "@shared/components/QueryFallback";
import RecordList from "@shared/components/RecordList";
import RowGroup from "@shared/components/RowGroup";
import ScanNextButton from "@shared/components/ScanNextButton";
import ScreenLayout from "@shared/components/ScreenLayout";
import { useHasPermission } from "@shared/hooks/runtime";
import { showDate } from "@shared/rules/dates";
import { showNumber, showQuantity } from "@shared/rules/numbers";
import { MAY } from "@shared/rules/permissions";
import { lotRow } from "@shared/rules/rows";
import { lowStockBadge } from "@shared/rules/stock";
import { dotted } from "@shared/rules/text";
import { useItem } from "../services/useItems";

const ProductSummary = ({ item, warning }) => (
  <>
    {warning ? <Banner tone="amber">{warning}</Banner> : null}
    <SummaryCard
      overline={item.sku}
      name={item.name}
      value={showNumber(item.onHand)}
      unit={`${item.unit} on hand`}
      badge={lowStockBadge(item)}
    />
    <RowGroup>
      <PropertyRow
        label="Minimum"
        value={showQuantity(item.minLevel, item.unit)}
      />
      <PropertyRow label="Barcode" value={item.barcode} />
    </RowGroup>
  </>
);

const ProductScreen = ({ route, navigation }) => {
  const { id, warning, isScanned } = route.params;
  const item = useItem(id);
  const lots = useLots({ itemId: id });
  const canAdjustStock = useHasPermission(MAY.adjustStock);

  return (
    <ScreenLayout
      title="Product"
      footer={
        <ButtonRow>
          {isScanned && <ScanNextButton variant="secondary" />}
          {canAdjustStock && item.data && (
            <ActionButton
              label="Adjust stock"
              onPress={() => navigation.navigate("AdjustStock", { id })}
            />
          )}
        </ButtonRow>
      }
    >
      {item.data ? (
        <RecordList
          query={lots}
          stalenessQuery={item}
          onRefresh={() => Promise.all([item.refetch(), lots.refetch()])}
          header={<ProductSummary item={item.data} warning={warning} />}
          getHeading={() => "Lots, by best before"}
          buildRow={(lot) => ({
            ...lotRow(lot),
            detail: dotted(
              lot.bestBefore && showDate(lot.bestBefore),
              lot.location,
            ),
            onPress: () => navigation.navigate("Lot", { id: lot.id }),
          })}
          footer={<FullInterfaceRow path={`/items/${id}`} />}
        />
      ) : (
        <QueryFallback query={item} />
      )}
    </ScreenLayout>
  );
};

export default ProductScreen;
