import { screen, waitFor } from "@testing-library/react-native";
import { openApp, tap } from "../support/app";
import { newUser } from "../support/backend";

async function sellOn(user, ...names) {
    await openApp(user);
    for (const name of names) await tap(name, "checkbox");
    await tap(/^Save platform/);
    await waitFor(async () =>
        expect((await user.get("/account")).defaultPlatformId).not.toBeNull(),
    );
    return (await user.get("/platforms")).platforms;
}

test("a new account is asked where it sells, until it has answered", async () => {
    const platforms = await sellOn(await newUser(), "eBay");

    expect(platforms).toMatchObject([
        { name: "eBay", feePct: 13.6, feeFixed: 40 },
    ]);
    expect(screen.queryByText("Where do you sell?")).toBeNull();
});

test("a platform that was ticked is saved on going straight to the camera", async () => {
    const user = await newUser();
    await openApp(user);
    await tap("Poshmark", "checkbox");
    await tap(/Scan an item/);

    await waitFor(async () =>
        expect((await user.get("/platforms")).platforms).toMatchObject([
            { name: "Poshmark" },
        ]),
    );
});

test("the first platform ticked becomes the default", async () => {
    const user = await newUser();
    const platforms = await sellOn(user, "Mercari", "eBay", "Vinted");
    const { defaultPlatformId } = await user.get("/account");

    expect(platforms.find(({ id }) => id === defaultPlatformId).name).toBe(
        "Mercari",
    );
});

test("a preset's dollar fees are not taken as kronor", async () => {
    const user = await newUser();
    await user.patch("/account", { currency: "SEK" });

    expect(await sellOn(user, "eBay")).toMatchObject([
        { feePct: 13.6, feeFixed: 0 },
    ]);
});
