import { screen, waitFor } from "@testing-library/react-native";
import { openApp, tap, type } from "../support/app";
import { newUser } from "../support/backend";
import { goOffline, goOnline } from "../support/signal";

async function openPlatforms(...names) {
    const user = await newUser();
    for (const name of names)
        await user.post("/platforms", { name, feePct: 5 });
    await openApp(user);
    await tap(/^Settings/);
    await tap(/^Platforms/);
    return user;
}

async function fillInPlatform(name, fee) {
    await tap(/^Somewhere else/);
    await type("Name", name);
    await type("Fee", fee);
}

test("a preset brings its fees and becomes the default", async () => {
    await openPlatforms();
    await tap(/^Poshmark/);
    await tap("Save platform");
    expect(
        await screen.findByRole("button", {
            name: "Poshmark, 20% fee, at least $2.95, Default",
        }),
    ).toBeVisible();
});

test("a platform can have any name, and a fee typed with a comma", async () => {
    const user = await openPlatforms();
    await fillInPlatform("Antique mall booth", "12,5");
    await tap("Save platform");
    await waitFor(async () =>
        expect((await user.get("/platforms")).platforms).toMatchObject([
            { name: "Antique mall booth", feePct: 12.5 },
        ]),
    );
});

test("a name that is taken is pointed out beside the field", async () => {
    await openPlatforms("Booth");
    await fillInPlatform("booth", "1");
    await tap("Save platform");
    expect(
        await screen.findByText("You already have a platform with this name."),
    ).toBeVisible();
});

test("a platform added with no signal shows at once and syncs later", async () => {
    const user = await openPlatforms();
    await fillInPlatform("Booth", "1");
    goOffline();
    await tap("Save platform");
    await screen.findByRole("button", { name: /^Booth, .*Default$/ });

    goOnline();
    await waitFor(async () =>
        expect((await user.get("/platforms")).platforms).toHaveLength(1),
    );
});

test("closing a sheet with something typed asks first", async () => {
    await openPlatforms();
    await fillInPlatform("Booth", "1");
    await tap("Close");
    expect(await screen.findByText("Discard what you typed?")).toBeVisible();
});

test("another platform can be made the default", async () => {
    await openPlatforms("Booth", "Stall");
    await tap(/^Stall/);
    await tap("Make default");
    expect(
        await screen.findByRole("button", { name: /^Stall, .*Default$/ }),
    ).toBeVisible();
});

test("an archived platform is kept", async () => {
    await openPlatforms("Booth");
    await tap(/^Booth/);
    await tap("Archive");
    expect(
        await screen.findByText("Archived, with their past sales"),
    ).toBeVisible();
});
