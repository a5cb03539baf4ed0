import { DarkTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import BatchScreen from "@features/batches/screens/BatchScreen";
import ConnectScreen from "@features/connect/screens/ConnectScreen";
import FullInterfaceScreen from "@features/fullInterface/screens/FullInterfaceScreen";
import ControlPointScreen from "@features/haccp/screens/ControlPointScreen";
import HaccpHistoryScreen from "@features/haccp/screens/HaccpHistoryScreen";
import RecordCheckScreen from "@features/haccp/screens/RecordCheckScreen";
import AdjustStockScreen from "@features/inventory/screens/AdjustStockScreen";
import ProductScreen from "@features/inventory/screens/ProductScreen";
import KegScreen from "@features/lots/screens/KegScreen";
import LotScreen from "@features/lots/screens/LotScreen";
import AboutScreen from "@features/more/screens/AboutScreen";
import OrderScreen from "@features/orders/screens/OrderScreen";
import AddReadingScreen from "@features/readings/screens/AddReadingScreen";
import CorrectReadingScreen from "@features/readings/screens/CorrectReadingScreen";
import PendingReadingsScreen from "@features/readings/screens/PendingReadingsScreen";
import SignInScreen from "@features/signIn/screens/SignInScreen";
import { useServer, useSession } from "@shared/hooks/runtime";
import { colors } from "@shared/theme/tokens";
import BottomTabs from "./BottomTabs";

const Stack = createNativeStackNavigator();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

const SIGNED_IN_SCREENS = {
  Tabs: BottomTabs,
  Batch: BatchScreen,
  AddReading: AddReadingScreen,
  PendingReadings: PendingReadingsScreen,
  CorrectReading: CorrectReadingScreen,
  Lot: LotScreen,
  Keg: KegScreen,
  Product: ProductScreen,
  AdjustStock: AdjustStockScreen,
  Order: OrderScreen,
  ControlPoint: ControlPointScreen,
  RecordCheck: RecordCheckScreen,
  HaccpHistory: HaccpHistoryScreen,
  FullInterface: FullInterfaceScreen,
  About: AboutScreen,
};

const getScreens = (server, session) => {
  if (!server) return { Connect: ConnectScreen };
  return session ? SIGNED_IN_SCREENS : { SignIn: SignInScreen };
};

const Routes = ({ onReady }) => {
  const screens = getScreens(useServer(), useSession());
  return (
    <NavigationContainer
      theme={THEME}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default Routes;
