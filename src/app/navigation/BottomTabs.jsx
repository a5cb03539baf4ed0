import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import BatchesScreen from "@features/batches/screens/BatchesScreen";
import HaccpScreen from "@features/haccp/screens/HaccpScreen";
import InventoryScreen from "@features/inventory/screens/InventoryScreen";
import LotsScreen from "@features/lots/screens/LotsScreen";
import MoreScreen from "@features/more/screens/MoreScreen";
import OrdersScreen from "@features/orders/screens/OrdersScreen";
import ScanScreen from "@features/scan/screens/ScanScreen";
import RoundPrefetch from "@features/tanks/components/RoundPrefetch";
import TanksScreen from "@features/tanks/screens/TanksScreen";
import TodayScreen from "@features/today/screens/TodayScreen";
import { ScreenContainerContext } from "@shared/components/ScreenLayout";
import LabelledTabBar from "./LabelledTabBar";

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();
const NO_HEADER = { headerShown: false };

/** The list screens are nested in a tab, so the tab bar stays visible. */
const SectionStack = ({ rootScreen }) => (
  <Stack.Navigator screenOptions={NO_HEADER}>
    <Stack.Screen name="Root" component={rootScreen} />
    <Stack.Screen name="Tanks" component={TanksScreen} />
    <Stack.Screen name="Lots" component={LotsScreen} />
    <Stack.Screen name="Inventory" component={InventoryScreen} />
    <Stack.Screen name="Orders" component={OrdersScreen} />
    <Stack.Screen name="HACCP" component={HaccpScreen} />
  </Stack.Navigator>
);

const TodayTab = () => <SectionStack rootScreen={TodayScreen} />;
const MoreTab = () => <SectionStack rootScreen={MoreScreen} />;

const BottomTabs = () => (
  <ScreenContainerContext value="tab">
    <RoundPrefetch />
    <Tabs.Navigator
      screenOptions={NO_HEADER}
      tabBar={(tabBarProps) => <LabelledTabBar {...tabBarProps} />}
    >
      <Tabs.Screen name="Today" component={TodayTab} />
      <Tabs.Screen name="Batches" component={BatchesScreen} />
      <Tabs.Screen name="Scan" component={ScanScreen} />
      <Tabs.Screen name="More" component={MoreTab} />
    </Tabs.Navigator>
  </ScreenContainerContext>
);

export default BottomTabs;
