import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { openApp, tap, type } from "../support/app";
import { newUser } from "../support/backend";
import { productSoldAt, scanTitle } from "./scanning";

const UNSEEN = "Zorblax quantum teapot";

async function scanFiveSales() {
    await openApp(await newUser());
    await scanTitle(await productSoldAt(48_00, 49_00, 50_00, 51_00, 52_00));
    await screen.findByText(/Comps are recent sales/);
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
    await tap(/eBay · .* · Used/, "link");
    expect(Linking.openURL).toHaveBeenLastCalledWith(
        expect.stringContaining("https://market.example/"),
    );
});

test("the result says when prices vary widely", async () => {
    await openApp(await newUser());
    await scanTitle(await productSoldAt(30_00, 50_00, 75_00));
    expect(screen.getByText(/Prices vary widely/)).toBeVisible();
});

test("with no sales, the PASS is put down to missing data and a sold search is offered", async () => {
    await openApp(await newUser());
    await scanTitle(UNSEEN);
    expect(screen.getByText(/comes from missing data/)).toBeVisible();

    await tap("Search sold on eBay");
    expect(Linking.openURL).toHaveBeenLastCalledWith(
        expect.stringContaining("Zorblax%20quantum%20teapot&LH_Sold=1"),
    );
});

test("a sale seen elsewhere gives an item with no sales a price", async () => {
    await openApp(await newUser());
    await scanTitle(UNSEEN);
    await tap("Add a sale you saw");
    await type("Sold for", "$129");
    await type("Where", "An auction");
    await tap("Add sale");
    expect(await screen.findByLabelText("List at: $128.99")).toBeVisible();
});
