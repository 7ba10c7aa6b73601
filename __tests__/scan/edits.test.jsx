import { screen, waitFor } from "@testing-library/react-native";
import { openApp, tap, type } from "../support/app";
import { newUser } from "../support/backend";
import { goOffline, goOnline, wiredFetch } from "../support/signal";
import { productSoldAt, scanTitle } from "./scanning";

/** Shows a BUY on five comps, and then loses the signal. */
async function loseSignalOnResult() {
    const user = await newUser();
    const phone = await openApp(user);
    await scanTitle(await productSoldAt(48_00, 49_00, 50_00, 51_00, 52_00));
    await screen.findByText(/Comps are recent sales/);
    goOffline();
    return { user, phone };
}

const savedScan = async user => (await user.get("/scans")).scans[0];
const expectSaved = (user, fields) =>
    waitFor(async () => expect(await savedScan(user)).toMatchObject(fields));

test("changes made with no signal survive a restart and are saved when it returns", async () => {
    const { user, phone } = await loseSignalOnResult();
    await type("Asking price", "12");
    await tap("Leave out the $52.00 sale");
    await screen.findByText("Only 4 recent sales");

    await phone.restart();
    goOnline();
    await expectSaved(user, { askingPrice: 12_00, compCount: 4 });
});

test("of several prices typed with no signal, only the last is sent", async () => {
    const { user } = await loseSignalOnResult();
    for (const typed of ["1", "12", "12.5"]) await type("Asking price", typed);
    await tap("Back");

    const fetch = jest.spyOn(global, "fetch");
    goOnline();
    await expectSaved(user, { askingPrice: 12_50 });
    const methods = fetch.mock.calls.map(([request]) => request.method);
    expect(methods.filter(method => method === "PATCH")).toHaveLength(1);
});

test("the clear start of an unclear price is not kept as the price", async () => {
    await loseSignalOnResult();
    for (const typed of ["1.29", "1.299"]) await type("Asking price", typed);
    await tap("Back");
    expect(await screen.findByText("Sells for about $50")).toBeVisible();
});

test("an unclear price leaves the saved one, and its PASS on Home", async () => {
    await openApp(await newUser());
    await scanTitle(await productSoldAt(50_00), "60");
    for (const typed of ["", "1", "123.45", "123.455"])
        await type("Asking price", typed);
    await tap("Back");
    expect(
        await screen.findByRole("button", { name: /Loses \$16.51/ }),
    ).toBeVisible();
});

test("Home shows the verdict that follows from a comp left out with no signal", async () => {
    await loseSignalOnResult();
    await tap("Leave out the $52.00 sale");
    await tap("Back");
    expect(await screen.findByRole("button", { name: /WAIT/ })).toBeVisible();
});

test("a change that the server refuses is reported", async () => {
    const { user } = await loseSignalOnResult();
    await tap("Leave out the $52.00 sale");
    await user.delete(`/scans/${(await savedScan(user)).id}`);

    goOnline();
    expect(await screen.findByText(/Your change wasn't saved/)).toBeVisible();
});

test("a change that meets a proxy's error page is sent again", async () => {
    const { user } = await loseSignalOnResult();
    await tap("Leave out the $52.00 sale");

    const errorPages = [new Response("<h1>Forbidden</h1>", { status: 403 })];
    jest.spyOn(global, "fetch").mockImplementation(
        async request =>
            (request.method === "PATCH" && errorPages.pop()) ||
            wiredFetch(request),
    );
    goOnline();
    await expectSaved(user, { compCount: 4 });
});
