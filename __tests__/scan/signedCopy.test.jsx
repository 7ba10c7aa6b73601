import { screen, waitFor } from "@testing-library/react-native";
import { openApp, tap } from "../support/app";
import { newUser } from "../support/backend";
import { wiredFetch } from "../support/signal";
import { productSoldAt, scanTitle } from "./scanning";

afterEach(() => jest.spyOn(global, "fetch").mockRestore());

test("a copy that has yet to be fetched is not called unsynced work", async () => {
    const failCopy = jest.fn(() => new Response(null, { status: 503 }));
    jest.spyOn(global, "fetch").mockImplementation(async request =>
        request.url.endsWith("/copy") ? failCopy() : wiredFetch(request),
    );
    await openApp(await newUser());
    await scanTitle(await productSoldAt(30_00));
    await waitFor(() => expect(failCopy).toHaveBeenCalled());

    await tap("Back");
    await tap(/^Settings/);
    await tap(/^Sign out/);
    expect(
        await screen.findByText("Your records stay in your account."),
    ).toBeVisible();
});
