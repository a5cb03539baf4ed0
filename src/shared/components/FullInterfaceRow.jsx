import AppWindow from "lucide-react-native/icons/app-window";
import { useOpenFullInterface } from "@shared/hooks/useOpenFullInterface";
import { colors, sizes } from "@shared/theme/tokens";
import RowContainer from "./RowContainer";
import RowGroup from "./RowGroup";
import ThemedText from "./ThemedText";

const FullInterfaceRow = ({ path }) => {
  const openFullInterface = useOpenFullInterface();
  return (
    <RowGroup>
      <RowContainer
        leading={<AppWindow size={sizes.icon} color={colors.muted} />}
        onPress={() => openFullInterface(path)}
      >
        <ThemedText variant="name">Open in full interface</ThemedText>
      </RowContainer>
    </RowGroup>
  );
};

export default FullInterfaceRow;
