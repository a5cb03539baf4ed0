import AppWindow from "lucide-react-native/icons/app-window";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Clock from "lucide-react-native/icons/clock";
import Info from "lucide-react-native/icons/info";
import LogOut from "lucide-react-native/icons/log-out";
import { useState } from "react";
import { useQueueBadge } from "@features/readings/hooks/useQueue";
import SelectField from "@shared/components/SelectField";
import RecordRow from "@shared/components/RecordRow";
import RowGroup from "@shared/components/RowGroup";
import ScreenLayout from "@shared/components/ScreenLayout";
import ScrollBody from "@shared/components/ScrollBody";
import {
  useRuntime,
  useServer,
  useSession,
  useUnits,
} from "@shared/hooks/runtime";
import { useOpenFullInterface } from "@shared/hooks/useOpenFullInterface";
import { useSections } from "@shared/hooks/useSections";
import { dotted } from "@shared/rules/text";
import { formatAddress } from "@shared/stores/serverStore";
import SignOutSheet from "../components/SignOutSheet";

const GRAVITY_UNITS = [
  ["sg", "SG"],
  ["plato", "°Plato"],
];
const TEMPERATURE_UNITS = [
  ["celsius", "°C"],
  ["fahrenheit", "°F"],
];

const MoreScreen = ({ navigation }) => {
  const { saveState: saveUnits } = useRuntime().unitStore;
  const units = useUnits();
  const server = useServer();
  const session = useSession();
  const queueBadge = useQueueBadge();
  const openFullInterface = useOpenFullInterface();
  const [signOutRequest, setSignOutRequest] = useState(null);

  return (
    <ScreenLayout isRoot title="More">
      <ScrollBody>
        <RowGroup>
          <RecordRow
            icon={AppWindow}
            tone="amber"
            title="Full interface"
            detail="Everything the server can do"
            onPress={() => openFullInterface("/")}
          />
          <RecordRow
            icon={Clock}
            tone="blue"
            title="Pending readings"
            detail={queueBadge ? "Kept on this device" : "All sent"}
            badge={queueBadge}
            onPress={() => navigation.navigate("PendingReadings")}
          />
        </RowGroup>
        <RowGroup>
          {useSections().map(({ name, icon }) => (
            <RecordRow
              key={name}
              icon={icon}
              title={name}
              onPress={() => navigation.navigate(name)}
            />
          ))}
        </RowGroup>
        <SelectField
          label="Gravity unit"
          options={GRAVITY_UNITS}
          value={units.gravity}
          onChange={(gravity) => saveUnits({ gravity })}
        />
        <SelectField
          label="Temperature unit"
          options={TEMPERATURE_UNITS}
          value={units.temperature}
          onChange={(temperature) => saveUnits({ temperature })}
        />
        <RowGroup>
          <RecordRow
            icon={ArrowLeftRight}
            title="Switch server"
            detail={dotted(server.name, formatAddress(server))}
            onPress={() => setSignOutRequest({ isSwitchingServer: true })}
          />
          <RecordRow
            icon={LogOut}
            title="Sign out"
            detail={`Signed in as ${session.username}`}
            onPress={() => setSignOutRequest({ isSwitchingServer: false })}
          />
          <RecordRow
            icon={Info}
            title="About"
            onPress={() => navigation.navigate("About")}
          />
        </RowGroup>
      </ScrollBody>
      {signOutRequest && (
        <SignOutSheet
          {...signOutRequest}
          onClose={() => setSignOutRequest(null)}
        />
      )}
    </ScreenLayout>
  );
};

export default MoreScreen;
