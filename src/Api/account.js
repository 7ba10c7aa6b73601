import { ACCOUNT_HEADER } from "@tagworth/rules/api";
import { currencyOfLocale } from "@tagworth/rules/regions";
import { useMutation } from "@tanstack/react-query";
import { useAccountScope, useSession, useToast } from "../Config/contexts";
import { endpoints } from "../Config/endpoints";
import { createClient } from "./client";

const phoneFormats = () => new Intl.DateTimeFormat().resolvedOptions();

export const phoneTimeZone = () => phoneFormats().timeZone;

/** What a new account starts from. */
export const phoneSettings = () => ({
    timeZone: phoneTimeZone(),
    currency: currencyOfLocale(phoneFormats().locale),
});

/** For an account whose session has ended. The API's 401 says whether it has been deleted too. */
export function isAccountDeleted(apiUrl, id) {
    const api = createClient(apiUrl, { headers: { [ACCOUNT_HEADER]: id } });
    return api.get(endpoints.account).catch(error => {
        if (error.status !== 401) throw error;
        return Boolean(error.body.accountDeleted);
    });
}

export function useDeleteAccount() {
    const scope = useAccountScope();
    const end = useSession(session => session.end);
    const toast = useToast();

    return useMutation({
        mutationFn: () =>
            scope.api.delete(endpoints.account).catch(error => {
                // An earlier try may have lost only its reply.
                if (!error.body?.accountDeleted) throw error;
            }),
        onSuccess() {
            toast("Your account is deleted.");
            return end(scope);
        },
    });
}
