import { useMutation } from "@tanstack/react-query";
import { useMemo } from "react";
import { useAccountScope, useServices, useSession } from "../Config/contexts";
import { endpoints } from "../Config/endpoints";
import { phoneSettings } from "./account";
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
                ...phoneSettings(),
            });
            await begin(session, "code");
        },
    });
}

/** Gives a function that clears the phone at once, without waiting for the server. */
export function useSignOut() {
    const scope = useAccountScope();
    const end = useSession(session => session.end);
    return () => {
        // With no signal the server cannot be told, but the only copy of the token still goes.
        scope.api.post(endpoints.signOut, {}).catch(() => {});
        return end(scope);
    };
}
