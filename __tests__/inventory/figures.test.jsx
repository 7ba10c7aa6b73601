import { screen } from "@testing-library/react-native";
import { openLamp, SALE, sellerWith } from "./steps";

test("a sold item's sum ends in its profit", async () => {
    await openLamp(await sellerWith({ ...SALE, fees: 5_00, shipping: 4_00 }));
    expect(await screen.findByLabelText("You made: $21.00")).toBeVisible();
});

test("an item that cost nothing shows no ROI", async () => {
    await openLamp(await sellerWith({ ...SALE, cost: 0 }));
    await screen.findByText("Added at no cost");
    expect(screen.queryByText(/^ROI/)).toBeNull();
});
