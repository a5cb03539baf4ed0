import { registerRootComponent } from "expo";
import App from "../src/app/App";
import { createDevice } from "./device/createDevice";

const device = createDevice();

const BrowserApp = () => <App device={device} />;

registerRootComponent(BrowserApp);
