import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useAccountScope, useServices, useSession } from "../Config/contexts";
import { endpoints } from "../Config/endpoints";
import { phoneSettings } from "./account";
import { useVisitorApi } from "./auth";

const PASSKEYS_KEY = ["passkeys"];

export function useSupportsPasskeys() {
    const { passkeys } = useServices();
    const { data } = useQuery({
        queryKey: ["supportsPasskeys"],
        queryFn: () => passkeys.isSupported(),
        networkMode: "always",
    });
    return data === true;
}

export function usePasskeys() {
    const { api } = useAccountScope();
    return useQuery({
        queryKey: PASSKEYS_KEY,
        queryFn: async () => (await api.get(endpoints.passkeys)).passkeys,
    });
}

/** Gives the new passkey, or null if the user cancelled the prompt. */
export function useCreatePasskey() {
    const { passkeys } = useServices();
    const { api } = useAccountScope();
    const queryClient = useQueryClient();
    return useMutation({
        async mutationFn() {
            const credential = await passkeys.create(
                await api.post(endpoints.passkeyRegisterOptions, {}),
            );
            return (
                credential &&
                api.post(endpoints.passkeyRegister, {
                    credential,
                    phoneName: passkeys.phoneName,
                })
            );
        },
        onSuccess: () =>
            queryClient.invalidateQueries({ queryKey: PASSKEYS_KEY }),
    });
}

export function useRenamePasskey() {
    const { api } = useAccountScope();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: ({ id, name }) =>
            api.patch(endpoints.passkey(id), { name }),
        onSuccess: () =>
            queryClient.invalidateQueries({ queryKey: PASSKEYS_KEY }),
    });
}

export function useRemovePasskey() {
    const { api } = useAccountScope();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: id => api.delete(endpoints.passkey(id)),
        onSettled: () => {
            queryClient.invalidateQueries({ queryKey: PASSKEYS_KEY });
        },
    });
}

export function usePasskeySignIn() {
    const { passkeys } = useServices();
    const api = useVisitorApi();
    const begin = useSession(session => session.begin);
    return useMutation({
        async mutationFn() {
            const credential = await passkeys.get(
                await api.post(endpoints.passkeyAssertOptions, {}),
            );
            if (!credential) return;
            await begin(
                await api.post(endpoints.passkeyAssert, {
                    credential,
                    ...phoneSettings(),
                }),
                "passkey",
            );
        },
    });
}
