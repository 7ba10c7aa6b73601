import { screen } from "@testing-library/react-native";
import { openApp, tap } from "../support/app";
import { newUser } from "../support/backend";
import { addGuess, CANON, productSoldAt } from "./scanning";

async function openGuess(candidates = []) {
    const user = await newUser();
    await addGuess(user, CANON, candidates);
    await openApp(user);
    await tap(new RegExp(CANON));
    await screen.findByText(/Comps are recent sales/);
}

test("a guess waits for the user, however good its sales", async () => {
    await openGuess();
    expect(screen.getByText("WAIT")).toBeVisible();
});

test("confirming a guess gives its verdict", async () => {
    await openGuess();
    await tap("Yes, that's it");
    expect(await screen.findByText("BUY")).toBeVisible();
});

test("choosing another candidate prices that instead", async () => {
    const other = await productSoldAt(70_00, 72_00);
    await openGuess([other]);
    await tap(other);
    expect(await screen.findByText("Only 2 recent sales")).toBeVisible();
});

test("no sale can be added to a guess", async () => {
    await openGuess();
    expect(screen.queryByText("Add a sale you saw")).toBeNull();
});

test("turning a guess down and searching for it unchanged doesn't confirm it", async () => {
    await openGuess();
    await tap("Something else");
    await tap("Search");
    expect(
        await screen.findByText("Change the title to what the item is"),
    ).toBeOnTheScreen();
});

test("a guess can't be added to the inventory", async () => {
    await openGuess();
    expect(
        screen.getByRole("button", { name: "Add to inventory" }),
    ).toBeDisabled();
});
