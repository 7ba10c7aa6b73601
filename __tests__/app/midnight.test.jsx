import { monthOf } from "@tagworth/rules/dates";
import { monthName } from "@tagworth/rules/periods";
import { act, renderHook, screen } from "@testing-library/react-native";
import { phoneDate, useToday } from "../../src/stores/today";
import {
    expectOnServer,
    LISTING,
    openLamp,
    row,
    sellerWith,
} from "../inventory/steps";
import { openApp, tap } from "../support/app";
import { leaveApp, returnToApp } from "../support/appState";

const DAY_MS = 24 * 60 * 60 * 1000;
const trueNow = Date.now;

afterEach(() => {
    jest.useRealTimers();
    Date.now = trueNow;
});

/** Does `work` some days ago by the phone's clock, leaves the app, and returns to it today. */
async function daysAgo(days, work) {
    Date.now = () => trueNow() - days * DAY_MS;
    await work();
    leaveApp();
    Date.now = trueNow;
    returnToApp();
}

test("today turns over at midnight while the app stays open", () => {
    jest.useFakeTimers({ now: new Date(2027, 0, 31, 23, 59) });
    const { result } = renderHook(useToday);
    act(() => jest.advanceTimersByTime(60_000));
    expect(result.current).toBe("2027-02-01");
});

test("an item that was left open overnight is sold as of today", async () => {
    const user = await sellerWith(LISTING);
    await daysAgo(1, () => openLamp(user));
    await tap("Mark sold");
    await tap("Save sale");
    await expectOnServer(user, [{ soldDate: phoneDate(Date.now()) }]);
});

test("Home that was left open last month shows this month", async () => {
    const user = await sellerWith(LISTING);
    await daysAgo(31, async () => {
        await openApp(user);
        await row(/^Inventory, 1 in stock/);
    });
    const thisMonth = monthName(monthOf(phoneDate(Date.now())));
    expect(await screen.findByText(`${thisMonth} profit`)).toBeVisible();
});
