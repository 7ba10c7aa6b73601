// Changes that only the server can work out, and which therefore need a signal.
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { addPhoto, removeSale, saveSales, searchAgain } from "../../Api/scans";
import { refreshUsage } from "../../Api/usage";
import { useAccountScope, useScanStore } from "../../Config/contexts";

function useServerEdit(id, send) {
    const scope = useAccountScope();
    const { put } = useScanStore();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: change => send(scope, id, change),
        onSuccess: scan => put(scan),
        onSettled: () => refreshUsage(queryClient),
    });
}

export const useSearchAgain = id => useServerEdit(id, searchAgain);
export const useSaveSales = id => useServerEdit(id, saveSales);
export const useRemoveSale = id => useServerEdit(id, removeSale);
export const useAddPhoto = id => useServerEdit(id, addPhoto);
