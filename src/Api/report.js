import { EXPENSES } from "@tagworth/rules/expenses";
import { receiptsZipName } from "@tagworth/rules/receipts";
import { ledgerFileName, reportFileName } from "@tagworth/rules/yearReport";
import { useMutation } from "@tanstack/react-query";
import { useAccountScope, useServices, useSync } from "../Config/contexts";
import { endpoints } from "../Config/endpoints";
import { withByteOrderMark } from "./byteOrderMark";
import { UPLOAD } from "./client";

const NOT_SYNCED =
    "Your latest changes haven't synced, so the file would miss them. Try again in a moment.";

const isEditOrReceipt = ({ type, kind }) =>
    type === "edit" || (type === "photo" && kind === EXPENSES.name);

/** Gives a function that syncs, and throws if the server still lacks something that the screen shows. */
function useEnsureSynced() {
    const { sync, store } = useSync();
    return async () => {
        await sync();
        if (store.getState().waiting.some(isEditOrReceipt))
            throw new Error(NOT_SYNCED);
    };
}

/** Gives a function that fetches a file of a tax year. */
function useDownload() {
    const { api } = useAccountScope();
    const ensureSynced = useEnsureSynced();
    return async (endpoint, year, options) => {
        await ensureSynced();
        return api.get(endpoint, {
            params: { year },
            timeout: UPLOAD.timeout,
            ...options,
        });
    };
}

export function useShareReport() {
    const { files } = useServices();
    const download = useDownload();
    return useMutation({
        async mutationFn(year) {
            const pdf = await download(endpoints.yearReportPdf, year, {
                responseType: "arraybuffer",
            });
            await files.sharePdf({
                name: reportFileName(year),
                bytes: new Uint8Array(pdf),
            });
        },
    });
}

/** Shares the rows behind one tax year's report, or every record when given no year. */
export function useShareLedger() {
    const { files } = useServices();
    const download = useDownload();
    return useMutation({
        async mutationFn(year) {
            const text = await download(endpoints.exportLedger, year);
            await files.shareCsv({
                name: ledgerFileName(year),
                text: withByteOrderMark(text),
            });
        },
    });
}

export function useShareReceipts() {
    const { apiUrl, files } = useServices();
    const { authHeaders } = useAccountScope();
    const ensureSynced = useEnsureSynced();
    return useMutation({
        async mutationFn(year) {
            await ensureSynced();
            await files.shareDownload({
                name: receiptsZipName(year),
                type: "application/zip",
                url: apiUrl + endpoints.exportReceipts(year),
                headers: authHeaders,
            });
        },
    });
}
