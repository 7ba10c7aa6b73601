import {
    CachesDirectoryPath,
    downloadFile,
    stat,
    writeFile,
} from "@dr.pogodin/react-native-fs";
import {
    errorCodes,
    keepLocalCopy,
    pick,
} from "@react-native-documents/picker";
import { fromByteArray } from "base64-js";
import Share from "react-native-share";
import { withFailureMessage } from "./failure";

const CSV_TYPE = "text/csv";
const COPY_NAME = "import.csv";

const NOT_OPENED =
    "Couldn't open that file. Download it to your phone and try again.";
const NOT_SHARED = "Couldn't share the file. Try again.";

export const files = {
    pickCsv: () =>
        withFailureMessage(NOT_OPENED, async () => {
            const file = await pickFile();
            if (!file) return null;

            const uri = await copyToCache(file.uri);
            const name = file.name ?? COPY_NAME;
            const { size } = await stat(uri);
            return { name, size, part: { uri, name, type: CSV_TYPE } };
        }),

    shareCsv: ({ name, text }) =>
        share(name, CSV_TYPE, path => writeFile(path, text, "utf8")),

    sharePdf: ({ name, bytes }) =>
        share(name, "application/pdf", path =>
            writeFile(path, fromByteArray(bytes), "base64"),
        ),

    /** For a file that may be too large to hold in memory. */
    shareDownload: ({ name, type, url, headers }) =>
        share(name, type, async toFile => {
            const download = downloadFile({ fromUrl: url, toFile, headers });
            const { statusCode } = await download.promise;
            if (statusCode !== 200) throw new Error(`HTTP ${statusCode}`);
        }),
};

// The file stays for the system to purge: the receiving app may read it after the sheet closes.
function share(name, type, writeTo) {
    return withFailureMessage(NOT_SHARED, async () => {
        const path = `${CachesDirectoryPath}/${name}`;
        await writeTo(path);
        await Share.open({
            url: encodeURI(`file://${path}`),
            type,
            failOnCancel: false,
        });
    });
}

// Any type: apps label a CSV in too many ways to list, and the server refuses what is not one.
async function pickFile() {
    try {
        const [file] = await pick();
        return file;
    } catch (error) {
        if (error.code === errorCodes.OPERATION_CANCELED) return null;
        throw error;
    }
}

// The picker only lends a file, and an import reads it again after the user has seen the preview.
async function copyToCache(uri) {
    const [copy] = await keepLocalCopy({
        files: [{ uri, fileName: COPY_NAME }],
        destination: "cachesDirectory",
    });
    if (copy.status === "error") throw new Error(copy.copyError);
    return copy.localUri;
}
