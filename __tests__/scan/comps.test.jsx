import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { openApp, tap } from "../support/app";
import { newUser } from "../support/backend";
import { goOffline } from "../support/signal";
import { productSoldAt, scanTitle, sellAt } from "./scanning";

async function scanFiveSales() {
    const title = await productSoldAt(48_00, 49_00, 50_00, 51_00, 52_00);
    await openApp(await newUser());
    await scanTitle(title);
    await screen.findByText(/Comps are recent sales/);
    return title;
}

test("leaving a comp out changes the verdict, and putting it back restores it", async () => {
    await scanFiveSales();
    await tap("Leave out the $52.00 sale");
    expect(await screen.findByText("Only 4 recent sales")).toBeVisible();

    await tap("Put back the $52.00 sale");
    expect(await screen.findByText("BUY")).toBeVisible();
});

test("a comp opens its listing", async () => {
    await scanFiveSales();
    await tap(/eBay/, "link");
    expect(Linking.openURL).toHaveBeenLastCalledWith(
        expect.stringContaining("https://market.example/"),
    );
});

test("the result says when prices vary widely", async () => {
    await openApp(await newUser());
    await scanTitle(await productSoldAt(30_00, 35_00, 50_00, 70_00, 75_00));
    expect(screen.getByText(/Prices vary widely/)).toBeVisible();
});

test("a priced result links to eBay's sold search", async () => {
    const title = await scanFiveSales();
    await tap("Search sold on eBay");
    expect(Linking.openURL).toHaveBeenLastCalledWith(
        expect.stringContaining(`${encodeURIComponent(title)}&LH_Sold=1`),
    );
});

test("the result gives the true number of sales and how many sell a week", async () => {
    await openApp(await newUser());
    await scanTitle(await productSoldAt(...Array(36).fill(50_00)));
    expect(screen.getByText("36 sales in 90 days")).toBeVisible();
    expect(screen.getByText("About 3 a week")).toBeVisible();
});

test("switching to New prices the item by new ones", async () => {
    await sellAt(await scanFiveSales(), [80_00], "New");
    await tap("New", "radio");
    expect(await screen.findByLabelText("List at: $79.99")).toBeVisible();
});

test("with no signal, a switch of condition fails visibly and goes back", async () => {
    await scanFiveSales();
    goOffline();
    await tap("New", "radio");
    await screen.findByRole("alert", { name: /Can't reach Tagworth/ });
    expect(screen.getByRole("radio", { name: "Used" })).toBeChecked();
});

test("searching again under the same title says what it found", async () => {
    await sellAt(await scanFiveSales(), [53_00, 54_00]);
    await tap(/Wrong item/);
    await tap("Search");
    expect(await screen.findByText("Found 2 more sales.")).toBeVisible();
});
