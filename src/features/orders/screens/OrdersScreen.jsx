import Truck from "lucide-react-native/icons/truck";
import { useState } from "react";
import ListDetailLayout from "@shared/components/ListDetailLayout";
import StatusFilter from "@shared/components/StatusFilter";
import { orderRow } from "@shared/rules/rows";
import { ORDER_STATUSES } from "@shared/rules/states";
import { useOrders } from "../services/useOrders";
import OrderScreen from "./OrderScreen";

const OrdersScreen = () => {
  const [status, setStatus] = useState();
  const message = status
    ? `No order is ${status}.`
    : "No orders yet — enter one in the full interface.";
  return (
    <ListDetailLayout
      title="Orders"
      query={useOrders(status)}
      controls={
        <StatusFilter
          statuses={ORDER_STATUSES}
          value={status}
          onChange={setStatus}
        />
      }
      buildRow={orderRow}
      empty={{ icon: Truck, message, path: "/orders" }}
      detailRoute="Order"
      DetailScreen={OrderScreen}
    />
  );
};

export default OrdersScreen;
