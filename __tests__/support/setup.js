import { clearAllMockStorages } from "@react-native-async-storage/async-storage";
import { focusManager, timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";
import { resetSignal } from "./signal";

jest.mock("@react-native-async-storage/async-storage", () =>
    require("@react-native-async-storage/async-storage/jest"),
);
jest.mock("@react-native-community/netinfo", () =>
    require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
    "react-native-safe-area-context",
    () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native/Libraries/Modal/Modal", () => require("./Modal"));

configure({ asyncUtilTimeout: 10_000 });

// react-query tidies its cache minutes later, which must not keep Jest running.
timeoutManager.setTimeoutProvider({
    setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
    setInterval: (callback, delay) => setInterval(callback, delay).unref(),
    clearTimeout: timer => clearTimeout(timer),
    clearInterval: timer => clearInterval(timer),
});

beforeEach(() => {
    // A real server answers when it likes, so updates outside act() are expected here.
    global.IS_REACT_ACT_ENVIRONMENT = false;
    clearAllMockStorages();
    resetSignal();
    focusManager.setFocused(true);
});
