import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { test } from "node:test";

const ROOT = new URL("../../../", import.meta.url);
const { engines } = JSON.parse(readFileSync(new URL("package.json", ROOT)));

/** The names of the locked packages that match a selector of `npm query`. */
function locked(selector) {
    const found = execFileSync(
        "npm",
        ["query", "--package-lock-only", selector],
        { cwd: ROOT },
    );
    return JSON.parse(found).map(({ name }) => name);
}

test("the server depends on nothing from React Native", () => {
    const names = locked('[name="@tagworth/server"] *');

    assert.ok(names.includes("fastify"));
    assert.deepEqual(
        names.filter(name => name.includes("react")),
        [],
    );
});

test("every package accepts the oldest Node that we support", () => {
    const oldest = engines.node.replace(">=", "");
    const acceptsIt = `:semver(${oldest}, :attr(engines, [node]), satisfies)`;

    assert.deepEqual(locked(`:attr(engines, [node]):not(${acceptsIt})`), []);
});

// .npmrc skips every install script, so a new package that has one must be checked.
test("only onnxruntime-node, which works without it, has an install script", () => {
    const lock = JSON.parse(readFileSync(new URL("package-lock.json", ROOT)));
    const withScripts = Object.keys(lock.packages).filter(
        path => lock.packages[path].hasInstallScript,
    );

    assert.deepEqual(withScripts, ["node_modules/onnxruntime-node"]);
});
