import Tag from "lucide-react-native/icons/tag";
import { useState } from "react";
import ListDetailLayout from "@shared/components/ListDetailLayout";
import SearchField, { buildNoMatchState } from "@shared/components/SearchField";
import { lotRow } from "@shared/rules/rows";
import { useLots } from "../services/useLots";
import LotScreen from "./LotScreen";

const EMPTY_STATE = {
  icon: Tag,
  message: "No lots yet — package a batch in the full interface.",
  path: "/lots",
};

const LotsScreen = () => {
  const [search, setSearch] = useState();
  return (
    <ListDetailLayout
      title="Lots"
      query={useLots({ q: search })}
      controls={<SearchField label="Search lots" onSearch={setSearch} />}
      buildRow={lotRow}
      empty={search ? buildNoMatchState(search) : EMPTY_STATE}
      detailRoute="Lot"
      DetailScreen={LotScreen}
    />
  );
};

export default LotsScreen;
