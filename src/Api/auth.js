import { useMutation } from "@tanstack/react-query";
import { useMemo } from "react";
import { useAccountScope, useServices, useSession } from "../Config/contexts";
import { endpoints } from "../Config/endpoints";
import { phoneTimeZone } from "./account";
import { createClient } from "./client";

/** A client for the calls that come before there is a session. */
export function useVisitorApi() {
    const { apiUrl } = useServices();
    return useMemo(() => createClient(apiUrl), [apiUrl]);
}

export function useRequestCode() {
    const api = useVisitorApi();
    return useMutation({
        mutationFn: email => api.post(endpoints.requestCode, { email }),
    });
}

export function useVerifyCode() {
    const api = useVisitorApi();
    const begin = useSession(session => session.begin);
    return useMutation({
        async mutationFn({ email, code }) {
            const session = await api.post(endpoints.verifyCode, {
                email,
                code,
                timeZone: phoneTimeZone(),
            });
            await begin(session, "code");
        },
    });
}

export function useSignOut() {
    const scope = useAccountScope();
    const end = useSession(session => session.end);
    return useMutation({
        mutationFn: () => scope.api.post(endpoints.signOut, {}),
        // With no signal the server cannot be told, but the only copy of the token still goes.
        onSettled: () => end(scope),
    });
}
