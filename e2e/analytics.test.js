import assert from "node:assert/strict";
import { after, test } from "node:test";
import { moneyText } from "@tagworth/rules/money";
import { DEMO_EMAIL, seedDemoAccount } from "../dev/samples/demoAccount.js";
import { startPreview, tap } from "./support/preview.js";

const preview = await startPreview();
after(preview.stop);

const { db, clock } = preview.backend;
await seedDemoAccount(db, clock.now());
const demo = await preview.backend.signIn({ email: DEMO_EMAIL });

test("seeding the demo account again adds nothing", async () => {
    const { cursor } = (await demo.get("/items")).body;
    await seedDemoAccount(db, clock.now());
    assert.deepEqual((await demo.get(`/items?since=${cursor}`)).body.items, []);
});

test("a touch at the left edge of the chart reads the first recorded day", async () => {
    const [first] = (await demo.get("/snapshots")).body.snapshots;
    const phone = await preview.signIn(DEMO_EMAIL, { hasTouch: true });
    await tap(phone, /^Analytics/);
    await phone.getByRole("radio", { name: "All time" }).click();
    await phone
        .getByRole("img", { name: /^Portfolio value/ })
        .tap({ position: { x: 1, y: 50 } });

    const reading = await phone
        .getByRole("group", { name: /^\w{3} \d+(, \d{4})?: / })
        .innerText();
    assert.ok(
        reading.includes(moneyText(first.portfolioValue, "USD")),
        reading,
    );
});
