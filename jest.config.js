const UNBUILT_PACKAGES = [
    "react-native[^/]*",
    "@react-native[^/]*",
    "@react-navigation",
    "@shopify/flash-list",
    "uuid",
];

module.exports = {
    preset: "@react-native/jest-preset",
    roots: ["__tests__", "src"],
    testMatch: ["**/*.test.{js,jsx}"],
    resolver: "react-native-reanimated/jest/resolver",
    transform: { "\\.jsx$": "babel-jest" },
    transformIgnorePatterns: [
        `node_modules/(?!(${UNBUILT_PACKAGES.join("|")})/)`,
    ],
    globalSetup: "./__tests__/support/startBackend.js",
    globalTeardown: "./__tests__/support/stopBackend.js",
    setupFiles: [
        "react-native-gesture-handler/jestSetup",
        "@shopify/flash-list/jestSetup",
    ],
    setupFilesAfterEnv: ["./__tests__/support/setup.js"],
    // The first test of a run also waits for Babel to compile React Native.
    testTimeout: 120_000,
};
