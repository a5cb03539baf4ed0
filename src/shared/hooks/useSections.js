import Cylinder from "lucide-react-native/icons/cylinder";
import Package from "lucide-react-native/icons/package";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Tag from "lucide-react-native/icons/tag";
import Truck from "lucide-react-native/icons/truck";
import { MAY } from "@shared/rules/permissions";
import { hasPermission } from "@shared/stores/sessionStore";
import { useSession } from "./runtime";

const SECTIONS = [
  { name: "Tanks", icon: Cylinder },
  { name: "Lots", icon: Tag },
  { name: "Inventory", icon: Package },
  { name: "Orders", icon: Truck, permission: MAY.seeOrders },
  { name: "HACCP", icon: ShieldCheck },
];

/** Returns the list screens that the user has permission to open. */
export const useSections = () => {
  const session = useSession();
  return SECTIONS.filter(({ permission }) =>
    hasPermission(session, permission),
  );
};
