import { POLL_EVERY_MS } from "@tagworth/rules/scans";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";
import { createStore } from "zustand";
import { createQueryClient } from "../../src/Api/queryCache";
import {
    AccountScopeContext,
    ScanStoreContext,
    SyncContext,
} from "../../src/Config/contexts";
import { useScan } from "../../src/stores/scans";
import { openScans } from "../../src/stores/scans/openScans";

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

async function wait(seconds) {
    for (let second = 0; second < seconds; second++)
        await act(() => jest.advanceTimersByTimeAsync(1000));
}

/** Opens a scan on a pretend server that, like the real one, holds a poll while the scan runs. */
function openScan({ takesSeconds }) {
    const endsAt = takesSeconds * 1000;
    const pollSeconds = [];

    async function get() {
        pollSeconds.push(Math.floor(Date.now() / 1000));
        const held = Math.min(POLL_EVERY_MS, endsAt - Date.now());
        await new Promise(resolve => setTimeout(resolve, held));
        return {
            id: "slow",
            comps: [],
            status: Date.now() < endsAt ? "pending" : "done",
        };
    }

    const queryClient = createQueryClient();
    const scans = openScans({ onEnded() {} });
    const emptyOutbox = { store: createStore(() => ({ waiting: [] })) };
    const wrapper = ({ children }) => (
        <AccountScopeContext value={{ api: { get } }}>
            <QueryClientProvider client={queryClient}>
                <SyncContext value={emptyOutbox}>
                    <ScanStoreContext value={scans}>
                        {children}
                    </ScanStoreContext>
                </SyncContext>
            </QueryClientProvider>
        </AccountScopeContext>
    );
    const { result } = renderHook(() => useScan("slow"), { wrapper });
    return { result, pollSeconds };
}

test("a quick scan arrives with the first poll", async () => {
    const { result } = openScan({ takesSeconds: 0.5 });
    await wait(1);
    expect(result.current.scan.status).toBe("done");
});

test("a slow scan is polled every 2 seconds until it is done", async () => {
    const { pollSeconds } = openScan({ takesSeconds: 7 });
    await wait(20);
    expect(pollSeconds).toEqual([0, 2, 4, 6]);
});

test("polling stops after 60 seconds", async () => {
    const { pollSeconds } = openScan({ takesSeconds: Infinity });
    await wait(90);
    expect(pollSeconds.at(-1)).toBe(58);
});

test("a scan is overdue at 60 seconds, and not before", async () => {
    const { result } = openScan({ takesSeconds: Infinity });
    await wait(59);
    expect(result.current.isOverdue).toBe(false);
    await wait(1);
    expect(result.current.isOverdue).toBe(true);
});
