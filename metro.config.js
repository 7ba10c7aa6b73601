const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config");

module.exports = mergeConfig(getDefaultConfig(__dirname), {
    // Babel writes API_URL into the code, so what was built for one server must not serve another.
    cacheVersion: process.env.API_URL ?? "debug",
});
