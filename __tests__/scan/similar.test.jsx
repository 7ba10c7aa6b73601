import { screen } from "@testing-library/react-native";
import { openApp, tap } from "../support/app";
import { newUser } from "../support/backend";
import { goOffline } from "../support/signal";
import { scanTitle } from "./scanning";

async function scanBrand() {
    await openApp(await newUser());
    await scanTitle("LEGO");
    await screen.findAllByRole("checkbox");
}

test("a vague title shows its sales as similar ones, and waits", async () => {
    await scanBrand();
    expect(
        screen.getByRole("heading", { name: "Similar sales" }),
    ).toBeVisible();
    expect(screen.getByText("WAIT")).toBeVisible();
});

test("choosing one of a title's products gives that one's verdict", async () => {
    await scanBrand();
    await tap(/Bonsai Tree · \$27$/, "radio");
    expect(await screen.findByText("Sells for about $27")).toBeVisible();
});

test("a similar sale can be marked as the same, also with no signal", async () => {
    await scanBrand();
    goOffline();
    await tap(/Same as mine/, "checkbox");
    expect(await screen.findByText("Only 1 recent sale")).toBeVisible();
});
