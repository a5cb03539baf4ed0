const path = require("node:path");
const createMetroConfig = require("../metro.shared.cjs");

const config = createMetroConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts.push("wasm");

// Serves the list that dev/device/discovery.js reads. dev/start.js sets LOCAL_SERVICES.
config.server.enhanceMiddleware =
  (metroMiddleware) => (request, response, next) => {
    if (request.url !== "/discovery.json")
      return metroMiddleware(request, response, next);
    response.setHeader("Content-Type", "application/json");
    response.end(process.env.LOCAL_SERVICES ?? "[]");
  };

// NativeWind writes its web stylesheet in this hook. Metro calls the hook after indexing
// the files, so without an earlier call the first export of a fresh install fails.
module.exports = async () => {
  await config.transformer.getTransformOptions([], {
    platform: "web",
    dev: false,
  });
  return config;
};
