import Package from "lucide-react-native/icons/package";
import { useState } from "react";
import ListDetailLayout from "@shared/components/ListDetailLayout";
import SearchField, { buildNoMatchState } from "@shared/components/SearchField";
import { itemRow } from "@shared/rules/rows";
import { useItems } from "../services/useItems";
import ProductScreen from "./ProductScreen";

const EMPTY_STATE = {
  icon: Package,
  message: "No items yet — create one in the full interface.",
  path: "/items",
};

const InventoryScreen = () => {
  const [search, setSearch] = useState();
  return (
    <ListDetailLayout
      title="Inventory"
      query={useItems(search)}
      controls={<SearchField label="Search inventory" onSearch={setSearch} />}
      buildRow={itemRow}
      empty={search ? buildNoMatchState(search) : EMPTY_STATE}
      detailRoute="Product"
      DetailScreen={ProductScreen}
    />
  );
};

export default InventoryScreen;
