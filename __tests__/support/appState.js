// Whether the app is in front, as the phone tells it.
import { act } from "@testing-library/react-native";
import { AppState } from "react-native";

const listeners = new Set();

AppState.addEventListener.mockImplementation((event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
});

function setAppState(state) {
    act(() => listeners.forEach(listener => listener(state)));
}

export const leaveApp = () => setAppState("background");
export const returnToApp = () => setAppState("active");
