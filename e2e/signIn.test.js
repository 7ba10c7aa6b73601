import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startPreview, tap } from "./support/preview.js";

const preview = await startPreview();
after(preview.stop);

test("a double tap on Resend code asks for one code", async () => {
    const page = await preview.openPhone();
    await page
        .getByRole("textbox", { name: "Email" })
        .fill("hasty@example.com");
    await tap(page, "Email me a code");
    await page.getByText("Check your email").waitFor();

    const urls = [];
    page.on("request", request => urls.push(request.url()));
    await page.getByRole("button", { name: "Resend code" }).dblclick();
    await page.getByText("We sent a new code.").waitFor();
    assert.equal(urls.filter(url => url.endsWith("/code/request")).length, 1);
});
