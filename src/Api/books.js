import {
    exportFileName,
    FILE_TOO_LARGE,
    MAX_IMPORT_BYTES,
} from "@tagworth/rules/books";
import {
    keepPreviousData,
    useMutation,
    useQuery,
    useQueryClient,
} from "@tanstack/react-query";
import { v4 as uuid } from "uuid";
import { useAccountScope, useServices } from "../Config/contexts";
import { endpoints } from "../Config/endpoints";
import { useInventoryActions } from "../stores/inventory";
import { UPLOAD } from "./client";

const PREVIEW_KEY = "importPreview";

function upload(api, file, choices, params) {
    const form = new FormData();
    form.append("choices", JSON.stringify(choices));
    form.append("file", file.part);
    return api.post(endpoints.importItems, form, { ...UPLOAD, params });
}

/** Gives the picked file, or null if the user backs out. */
export function useCsvPicker() {
    const { files } = useServices();
    const { sync } = useInventoryActions();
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
        queryFn: () => upload(api, file, choices, { preview: true }),
        placeholderData: keepPreviousData,
        staleTime: Infinity,
        gcTime: 0,
    });
}

export function useSaveImport(file) {
    const { api } = useAccountScope();
    const { sync } = useInventoryActions();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: choices => upload(api, file, choices),
        onSuccess() {
            // Platforms, the account's default and the portfolio chart can all have changed.
            queryClient.invalidateQueries({
                predicate: ({ queryKey }) => queryKey[0] !== PREVIEW_KEY,
            });
            return sync();
        },
    });
}

/** Shares one year's sales, or every item when given no year. */
export function useExport() {
    const { api } = useAccountScope();
    const { files } = useServices();
    const { sync } = useInventoryActions();
    return useMutation({
        async mutationFn(year) {
            await sync();
            const csv = await api.get(endpoints.exportItems, {
                params: { year },
                timeout: UPLOAD.timeout,
            });
            // Reading the answer as text can drop the byte-order mark that Excel needs.
            await files.shareCsv({
                name: exportFileName(year),
                text: csv.replace(/^\ufeff?/, "\ufeff"),
            });
        },
    });
}
