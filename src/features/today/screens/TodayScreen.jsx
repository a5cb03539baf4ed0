import dayjs from "dayjs";
import CircleCheck from "lucide-react-native/icons/circle-check";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import Package from "lucide-react-native/icons/package";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Truck from "lucide-react-native/icons/truck";
import TanksScreen from "@features/tanks/screens/TanksScreen";
import Pill from "@shared/components/Pill";
import RecordList from "@shared/components/RecordList";
import ScreenLayout from "@shared/components/ScreenLayout";
import SplitLayout from "@shared/components/SplitLayout";
import {
  useConnectionError,
  useServerTime,
  useServer,
} from "@shared/hooks/runtime";
import { useIsWide } from "@shared/hooks/useIsWide";
import { showAttentionDetail, urgencyBadge } from "@shared/rules/attention";
import SectionTiles from "../components/SectionTiles";
import { useAttention } from "../services/useAttention";

const KINDS = {
  reading_due: {
    icon: FlaskConical,
    routeName: "AddReading",
    idParam: "tankId",
  },
  haccp_due: { icon: ShieldCheck, routeName: "RecordCheck", idParam: "id" },
  low_stock: { icon: Package, routeName: "Product", idParam: "id" },
  order_due: { icon: Truck, routeName: "Order", idParam: "id" },
};

const TodayScreen = ({ navigation }) => {
  const attention = useAttention();
  const server = useServer();
  const isOffline = Boolean(useConnectionError());
  const isWide = useIsWide();
  const now = useServerTime();

  const urgencies = attention.data?.map(
    (item) => urgencyBadge(item, now).label,
  );
  const getHeading = (item) => {
    const { label } = urgencyBadge(item, now);
    const hasMore = attention.hasNextPage && label === urgencies.at(-1);
    return `${label} · ${urgencies.filter((other) => other === label).length}${hasMore ? "+" : ""}`;
  };

  const renderTanks = (paneWidth) => (
    <TanksScreen navigation={navigation} paneWidth={paneWidth} />
  );

  const openItem = ({ kind, refId }) => {
    const { routeName, idParam } = KINDS[kind];
    navigation.navigate(routeName, { [idParam]: refId });
  };

  return (
    <SplitLayout renderPane={isWide && renderTanks}>
      <ScreenLayout
        isRoot
        isFullWidth
        title="Today"
        subtitle={dayjs(now).format("dddd D MMMM")}
        trailing={
          isOffline ? (
            <Pill tone="amber" label="Offline" />
          ) : (
            <Pill tone="green" label={`● ${server?.name}`} />
          )
        }
      >
        <RecordList
          query={attention}
          keyExtractor={({ kind, refId }) => kind + refId}
          header={<SectionTiles />}
          getHeading={getHeading}
          buildRow={(item) => ({
            icon: KINDS[item.kind].icon,
            tone: urgencyBadge(item, now).tone,
            title: item.title,
            detail: showAttentionDetail(item, now),
            onPress: () => openItem(item),
          })}
          empty={{
            icon: CircleCheck,
            message: "Nothing needs attention today.",
            path: "/",
          }}
        />
      </ScreenLayout>
    </SplitLayout>
  );
};

export default TodayScreen;
