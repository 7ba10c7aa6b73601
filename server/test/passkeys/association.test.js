import assert from "node:assert/strict";
import { after, test } from "node:test";
import { relyingParty } from "../../src/passkeys/relyingParty.js";
import { startTestServer } from "../support/server.js";

const FINGERPRINT = Array(32).fill("FF").join(":");
const server = await startTestServer({
    settings: {
        APPLE_TEAM_ID: "ABCDE12345",
        ANDROID_CERT_SHA256: [FINGERPRINT],
    },
});
after(server.stop);

test("iOS is told which app may use this site's passkeys", async () => {
    const { body } = await server.visitor.get(
        "/.well-known/apple-app-site-association",
    );
    assert.deepEqual(body, {
        webcredentials: { apps: ["ABCDE12345.com.tagworth.app"] },
    });
});

test("Android is told which app may use this site's passkeys", async () => {
    const [statement] = (
        await server.visitor.get("/.well-known/assetlinks.json")
    ).body;
    assert.ok(
        statement.relation.includes(
            "delegate_permission/common.get_login_creds",
        ),
    );
    assert.deepEqual(statement.target, {
        namespace: "android_app",
        package_name: "com.tagworth.app",
        sha256_cert_fingerprints: [FINGERPRINT],
    });
});

test("Android's origin is its signing certificate's hash in unpadded base64url", () => {
    assert.deepEqual(relyingParty(server.settings).origins, [
        "https://tagworth.example",
        `android:apk-key-hash:${"_".repeat(42)}8`,
    ]);
});
