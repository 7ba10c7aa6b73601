import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../support/server.js";

const server = await startTestServer({
    settings: { OPERATOR_NAME: "Odds & <Ends>" },
});
after(server.stop);

for (const path of ["/privacy", "/terms", "/delete-account"]) {
    test(`${path} opens without a session and says where to write`, async () => {
        assert.match(
            (await server.visitor.get(path)).body,
            /support@tagworth\.example/,
        );
    });
}

test("the operator's name stays text", async () => {
    assert.match(
        (await server.visitor.get("/privacy")).body,
        /Odds &amp; &lt;Ends&gt;/,
    );
});
