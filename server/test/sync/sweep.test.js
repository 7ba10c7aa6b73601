import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { DAY_MS } from "../../src/core/clock.js";
import { sellerWithItem } from "../support/seller.js";
import { startTestServer } from "../support/server.js";

const server = await startTestServer();
after(server.stop);

async function isEditRememberedAfter(days) {
    const { edit } = await sellerWithItem(server);
    const editId = randomUUID();
    await edit({ notes: "Rewired", editId });

    server.clock.advance(days * DAY_MS);
    await server.runJob("sweep_sync_history");
    return Boolean(
        await server.db.row("select id from applied_edits where id = $1", [
            editId,
        ]),
    );
}

test("an edit's id is still known after 89 days", async () => {
    assert.equal(await isEditRememberedAfter(89), true);
});

test("an edit's id is forgotten after 91 days", async () => {
    assert.equal(await isEditRememberedAfter(91), false);
});
