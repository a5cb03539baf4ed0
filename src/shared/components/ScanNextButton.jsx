import { useNavigation } from "@react-navigation/native";
import ScanLine from "lucide-react-native/icons/scan-line";
import ActionButton from "./ActionButton";

const ScanNextButton = ({ variant }) => {
  const navigation = useNavigation();
  const openScanTab = () =>
    navigation.navigate("Tabs", { screen: "Scan" }, { pop: true });
  return (
    <ActionButton
      variant={variant}
      label="Scan next"
      icon={ScanLine}
      onPress={openScanTab}
    />
  );
};

export default ScanNextButton;
