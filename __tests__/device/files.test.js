import { keepLocalCopy, pick } from "@react-native-documents/picker";
import Share from "react-native-share";
import { files } from "../../src/Device/files";
import {
    CachesDirectoryPath,
    downloadFile,
    textAt,
    writeFile,
} from "./phoneDisk";

jest.mock("@dr.pogodin/react-native-fs", () => require("./phoneDisk"));
jest.mock("react-native-share", () => ({ open: jest.fn() }));
jest.mock("@react-native-documents/picker", () => ({
    errorCodes: { OPERATION_CANCELED: "OPERATION_CANCELED" },
    keepLocalCopy: jest.fn(),
    pick: jest.fn(),
}));

const CSV = "title,cost\nCafé mug,€3\n";

beforeEach(() => {
    pick.mockResolvedValue([
        { uri: "content://drive/42", name: "My stock.csv", size: null },
    ]);
    keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
        const path = `${CachesDirectoryPath}/${fileName}`;
        await writeFile(path, CSV);
        return [{ status: "success", localUri: `file://${path}` }];
    });
});

test("a picked file is uploaded from a copy on the phone", async () => {
    const { part } = await files.pickCsv();

    expect(part).toMatchObject({ name: "My stock.csv", type: "text/csv" });
    expect(textAt(part.uri)).toBe(CSV);
});

test("a picked file has a size even when its provider gives none", async () => {
    expect((await files.pickCsv()).size).toBe(Buffer.byteLength(CSV));
});

test("closing the file picker gives null", async () => {
    pick.mockRejectedValue({ code: "OPERATION_CANCELED" });

    expect(await files.pickCsv()).toBeNull();
});

test("a file that cannot be fetched fails in plain words", async () => {
    keepLocalCopy.mockResolvedValue([{ status: "error", copyError: "EIO" }]);

    await expect(files.pickCsv()).rejects.toThrow("Couldn't open that file");
});

test("an export is shared as a file with its name and its text", async () => {
    await files.shareCsv({ name: "Sales 2026.csv", text: CSV });

    const [{ url }] = Share.open.mock.lastCall;
    expect(url).toMatch(/\/Sales%202026\.csv$/);
    expect(textAt(url)).toBe(CSV);
});

test("a report is shared as a PDF file with its bytes", async () => {
    await files.sharePdf({ name: "report.pdf", bytes: Buffer.from("%PDF é") });

    const [{ url, type }] = Share.open.mock.lastCall;
    expect([type, textAt(url)]).toEqual(["application/pdf", "%PDF é"]);
});

const ZIP = { name: "receipts.zip", type: "application/zip", url: "/receipts" };

const answerDownloadWith = (statusCode, text) =>
    downloadFile.mockImplementation(({ toFile }) => ({
        promise: writeFile(toFile, text).then(() => ({ statusCode })),
    }));

test("a download is shared once it is on the phone", async () => {
    answerDownloadWith(200, "photos");
    await files.shareDownload(ZIP);

    const [{ url }] = Share.open.mock.lastCall;
    expect(textAt(url)).toBe("photos");
});

test("a download that the server refuses fails in plain words", async () => {
    answerDownloadWith(429, "Too many requests");

    await expect(files.shareDownload(ZIP)).rejects.toThrow(
        "Couldn't share the file",
    );
});

test("closing the share sheet is not a failure", async () => {
    Share.open.mockImplementationOnce(async ({ failOnCancel = true }) => {
        if (failOnCancel) throw new Error("User did not share");
    });

    await expect(
        files.shareCsv({ name: "sales.csv", text: CSV }),
    ).resolves.toBeUndefined();
});
