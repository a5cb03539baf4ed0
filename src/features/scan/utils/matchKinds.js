import Barrel from "lucide-react-native/icons/barrel";
import Package from "lucide-react-native/icons/package";
import Tag from "lucide-react-native/icons/tag";

const ROUTE_NAMES = { lot: "Lot", keg: "Keg", item: "Product" };

const ROW_BUILDERS = {
  lot: (lot) => ({ icon: Tag, title: lot.code, detail: lot.item.name }),
  keg: (keg) => ({
    icon: Barrel,
    title: keg.code,
    detail: keg.lot?.item.name ?? "Keg",
  }),
  item: (item) => ({ icon: Package, title: item.name, detail: item.sku }),
};

export const buildMatchRow = ({ kind, record }) => ({
  ...ROW_BUILDERS[kind](record),
  tone: "amber",
});

export const navigateToMatch = (navigation, { kind, refId, warning }) =>
  navigation.navigate(ROUTE_NAMES[kind], {
    id: refId,
    warning,
    isScanned: true,
  });
