import dayjs from "dayjs";
import SummaryCard from "@shared/components/SummaryCard";
import RecordDetail from "@shared/components/RecordDetail";
import RecordRow from "@shared/components/RecordRow";
import RowGroup from "@shared/components/RowGroup";
import ScreenLayout from "@shared/components/ScreenLayout";
import { showQuantity } from "@shared/rules/numbers";
import { stateBadge } from "@shared/rules/states";
import { useOrder } from "../services/useOrders";

const OrderScreen = ({
  route: {
    params: { id },
  },
  navigation,
}) => (
  <ScreenLayout title="Order">
    <RecordDetail query={useOrder(id)} webPath={`/orders/${id}`}>
      {({ customerLabel, status, dueDate, lines }) => (
        <>
          <SummaryCard
            overline={`Due ${dayjs(dueDate).format("dddd D MMM YYYY")}`}
            name={customerLabel}
            value={lines.length}
            unit={lines.length === 1 ? "line" : "lines"}
            badge={stateBadge(status)}
          />
          <RowGroup>
            {lines.map(({ itemId, name, qty, unit }) => (
              <RecordRow
                key={itemId}
                title={name}
                value={showQuantity(qty, unit)}
                onPress={() => navigation.navigate("Product", { id: itemId })}
              />
            ))}
          </RowGroup>
        </>
      )}
    </RecordDetail>
  </ScreenLayout>
);

export default OrderScreen;
