import { registerRootComponent } from "expo";
import App from "./src/app/App";
import { createDevice } from "./src/device/createDevice";

const device = createDevice();

const PhoneApp = () => <App device={device} />;

registerRootComponent(PhoneApp);
