import { screen, waitFor } from "@testing-library/react-native";
import { TODAY } from "../analytics/steps";
import { row, sellerWith } from "../inventory/steps";
import { tap, type } from "../support/app";
import { samplePhoto } from "../support/device";
import { wiredFetch } from "../support/signal";
import { chooseFromDrawer, expectRecords, openFromDrawer } from "./steps";

afterEach(() => jest.spyOn(global, "fetch").mockRestore());

/** Saves an expense with a receipt, and goes back to Home. */
async function saveReceipt(user) {
    const phone = await openFromDrawer(user, "Expenses");
    phone.gallery.takePhoto.mockResolvedValue(samplePhoto("blank-wall"));
    await tap("Add expense");
    await type("Amount", "8.25");
    await tap("Add receipt");
    await tap("Take a photo");
    await row("View or change receipt");
    await tap("Save expense");
    await row(/with a receipt/);
    await tap("Back");
    return phone;
}

async function phoneWithUploadedReceipt() {
    const user = await sellerWith();
    const phone = await saveReceipt(user);
    await expectRecords(user, "expenses", [{ photoId: expect.any(String) }]);
    return phone;
}

/** Waits for a download to be shared, and gives what the server sends for it. */
async function sharedDownload({ files }) {
    await waitFor(() => expect(files.shareDownload).toHaveBeenCalled());
    const [{ url, headers }] = files.shareDownload.mock.lastCall;
    return (await fetch(url, { headers })).text();
}

test("a year's receipts are shared from its report", async () => {
    const phone = await phoneWithUploadedReceipt();
    await chooseFromDrawer("Year's report");
    await tap("Share 1 receipt");

    expect(await sharedDownload(phone)).toContain(`${TODAY}-supplies-`);
});

test("a year's receipts are shared from Export", async () => {
    const phone = await phoneWithUploadedReceipt();
    await tap(/^Inventory/);
    await tap("More options");
    await tap(/^Export,/);
    await tap(/receipts$/, "radio");
    await tap("Share ZIP file");

    expect(await sharedDownload(phone)).toContain(`${TODAY}-supplies-`);
});

test("receipts are not shared while one is still to be uploaded", async () => {
    jest.spyOn(global, "fetch").mockImplementation(request =>
        request.url.includes("/photos/")
            ? Promise.reject(new TypeError("fetch failed"))
            : wiredFetch(request),
    );
    await saveReceipt(await sellerWith());
    await chooseFromDrawer("Year's report");
    await tap("Share 1 receipt");

    expect(await screen.findByText(/haven't synced/)).toBeVisible();
});
