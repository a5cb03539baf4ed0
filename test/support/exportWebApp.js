import { runExpo } from "../../dev/expo.js";

export const WEB_APP_DIRECTORY = "dev/dist";

/** Exports the production build of dev/index.js to WEB_APP_DIRECTORY. */
const exportWebApp = () =>
  runExpo(["export", "--platform", "web", "dev"], { stdout: "ignore" });

export default exportWebApp;
