const path = require("node:path");

// Absolute, so that they also hold for the Expo project in dev/.
module.exports = {
  "@app": path.join(__dirname, "src/app"),
  "@features": path.join(__dirname, "src/features"),
  "@shared": path.join(__dirname, "src/shared"),
};
