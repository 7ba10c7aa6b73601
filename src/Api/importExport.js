import {
    exportFileName,
    FILE_TOO_LARGE,
    MAX_IMPORT_BYTES,
} from "@tagworth/rules/importExport";
import {
    keepPreviousData,
    useMutation,
    useQuery,
    useQueryClient,
} from "@tanstack/react-query";
import { v4 as uuid } from "uuid";
import { useAccountScope, useServices, useSync } from "../Config/contexts";
import { endpoints } from "../Config/endpoints";
import { withByteOrderMark } from "./byteOrderMark";
import { UPLOAD } from "./client";

const PREVIEW_KEY = "importPreview";
// The largest file can take minutes to send and save.
const LONG_TIMEOUT_MS = 5 * 60_000;

function upload(api, file, choices, options) {
    const form = new FormData();
    form.append("choices", JSON.stringify(choices));
    form.append("file", file.part);
    return api.post(endpoints.importItems, form, {
        ...UPLOAD,
        timeout: LONG_TIMEOUT_MS,
        ...options,
    });
}

/** Gives the picked file, or null if the user backs out. */
export function useFilePicker() {
    const { files } = useServices();
    const { sync } = useSync();
    return useMutation({
        async mutationFn() {
            const file = await files.pickCsv();
            if (!file) return null;
            if (file.size > MAX_IMPORT_BYTES) throw new Error(FILE_TOO_LARGE);
            // The server can match a sale only with an item that it has heard of.
            await sync();
            return { ...file, id: uuid() };
        },
    });
}

export function useImportPreview(file, choices) {
    const { api } = useAccountScope();
    return useQuery({
        queryKey: [PREVIEW_KEY, file.id, choices],
        // The signal ends a preview that a newer choice has outdated, which frees the account's turn.
        queryFn: ({ signal }) =>
            upload(api, file, choices, { params: { preview: true }, signal }),
        placeholderData: keepPreviousData,
        staleTime: Infinity,
        gcTime: 0,
    });
}

/** For a request after which the server has records, and a list of imports, that the phone lacks. */
function useImportMutation(mutationFn) {
    const { sync } = useSync();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn,
        onSuccess() {
            queryClient.invalidateQueries({
                predicate: ({ queryKey }) => queryKey[0] !== PREVIEW_KEY,
            });
            return sync();
        },
    });
}

export function useSaveImport(file) {
    const { api } = useAccountScope();
    return useImportMutation(choices => upload(api, file, choices));
}

export function useRecentImports() {
    const { api } = useAccountScope();
    return useQuery({
        queryKey: ["imports"],
        queryFn: async () => (await api.get(endpoints.imports)).imports,
    });
}

export function useUndoImport() {
    const { api } = useAccountScope();
    const { sync } = useSync();
    return useImportMutation(async id => {
        // The server can keep only the edits that it has heard of.
        await sync();
        return api.delete(endpoints.import(id), { timeout: LONG_TIMEOUT_MS });
    });
}

/** Shares one year's sales, or every item when given no year. */
export function useExport() {
    const { api } = useAccountScope();
    const { files } = useServices();
    const { sync } = useSync();
    return useMutation({
        async mutationFn(year) {
            await sync();
            const csv = await api.get(endpoints.exportItems, {
                params: { year },
                timeout: UPLOAD.timeout,
            });
            await files.shareCsv({
                name: exportFileName(year),
                text: withByteOrderMark(csv),
            });
        },
    });
}
