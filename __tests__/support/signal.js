// The phone's connection. Without it NetInfo says so, and the app's requests really fail.
import NetInfo from "@react-native-community/netinfo";
import { act } from "@testing-library/react-native";

export const wiredFetch = global.fetch;

const listeners = new Set();
let isConnected = true;

global.fetch = (...request) =>
    isConnected
        ? wiredFetch(...request)
        : Promise.reject(new TypeError("fetch failed"));

NetInfo.addEventListener.mockImplementation(listener => {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
});

function setSignal(connected) {
    isConnected = connected;
    act(() => listeners.forEach(listener => listener({ isConnected })));
}

export const goOffline = () => setSignal(false);
export const goOnline = () => setSignal(true);

export function resetSignal() {
    isConnected = true;
}
