// Scans as release 1.1.0 kept them on the phone, opened with no signal.
import { randomUUID } from "node:crypto";
import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { openApp, tap } from "../support/app";
import { newUser } from "../support/backend";
import { goOffline } from "../support/signal";

const KEPT_SCAN = {
    id: randomUUID(),
    createdAt: "2027-01-07T10:00:00.000Z",
    status: "done",
    failure: null,
    deep: false,
    currency: "USD",
    photoIds: [],
    photoUrls: [],
    title: "Fenton vase",
    isGuess: false,
    category: "Home",
    barcode: null,
    kind: null,
    candidates: [],
    askingPrice: 10_00,
    platformId: null,
    chargedFrom: "free",
    correctionsLeft: 2,
    appraisedOn: "2027-01-07",
    compCount: 6,
    recentCount: 6,
    compLow: 25_00,
    compMedian: 30_00,
    compHigh: 36_00,
    confidence: "high",
    variesWidely: false,
    suggestedList: 29_99,
    net: 26_09,
    maxBuy: 17_39,
    estProfit: 16_09,
    roiPct: 160.9,
    verdict: "BUY",
    reason: "$10.00 meets your 50% target",
};

const keptQuery = (queryKey, data) => ({
    queryKey,
    queryHash: JSON.stringify(queryKey),
    meta: { keptOffline: true },
    state: { data, dataUpdatedAt: 1, status: "success", fetchStatus: "idle" },
});

async function openKeptScan(fields) {
    const user = await newUser();
    const queries = [
        keptQuery(["platforms"], []),
        keptQuery(["scanLists", "recent"], [{ ...KEPT_SCAN, ...fields }]),
    ];
    const storage = createAsyncStorage(`account-${user.id}`);
    await storage.setItem(
        "inventory/v1/feed",
        JSON.stringify({ cursor: 0, clockOffset: 0, isWhole: true }),
    );
    await storage.setItem(
        "queries",
        JSON.stringify({
            buster: "1",
            timestamp: 1,
            clientState: { mutations: [], queries },
        }),
    );
    goOffline();
    await openApp(user);
    await tap(/Fenton vase/);
}

test("a kept scan opens with its figures unchanged", async () => {
    await openKeptScan();
    for (const text of [
        "BUY",
        "$17.39",
        "$30.00",
        "$25.00",
        "$36.00",
        "Home · 6 sales in 90 days",
    ])
        expect(await screen.findByText(text)).toBeVisible();
});

test("a kept guess opens with its figures, as similar sales", async () => {
    await openKeptScan({ isGuess: true, compCount: 4, confidence: "low" });
    for (const text of ["WAIT", "These are only similar", "$17.39"])
        expect(await screen.findByText(text)).toBeVisible();
});
