import { act, screen } from "@testing-library/react-native";
import { tap } from "../support/app";
import { newUser } from "../support/backend";
import { BUY_PACK, openPaywall, SUBSCRIBE } from "./steps";

const WAITING = "Your monthly plan is waiting for approval or payment.";

let phone;
// A monthly plan is pending, and the app has been opened again since.
beforeEach(async () => {
    phone = await openPaywall(await newUser(), "Upgrade");
    phone.billing.setOutcome("pending");
    await tap(SUBSCRIBE);
    await screen.findByText(WAITING);
    await phone.restart();
    await tap(/^Settings/);
    await tap(/^Upgrade/);
    await screen.findByText(WAITING);
});

test("no second plan can be bought on top of a pending one", async () => {
    await tap(/^Yearly/, "radio");
    expect(screen.getByRole("button", { name: /^Subscribe/ })).toBeDisabled();
});

test("credits can be bought while a plan is pending", async () => {
    await tap(/^10 credits/, "radio");
    expect(screen.getByRole("button", { name: BUY_PACK })).toBeEnabled();
});

test("a plan that was declined can be bought again", async () => {
    await tap("Declined?");
    await tap("It was declined");
    expect(
        await screen.findByRole("button", { name: SUBSCRIBE, disabled: false }),
    ).toBeVisible();
});

test("an approved plan is no longer pending", async () => {
    await act(phone.billing.approvePending);
    await screen.findByText("Subscriber");
    await tap("Buy credits");
    await screen.findByText("Credit packs");

    expect(screen.queryByText(WAITING)).toBeNull();
});
