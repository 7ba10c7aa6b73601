import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import moment from "moment";
import { useEffect, useRef } from "react";
import { useAccountScope, useSession, useToast } from "../Config/contexts";
import { endpoints } from "../Config/endpoints";
import { useIsAppActive, useIsOnline } from "./connection";
import { KEPT_OFFLINE } from "./queryCache";

export const ACCOUNT_KEY = ["account"];

export const phoneTimeZone = () =>
    new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** The calendar date of an instant. The account follows the phone's time zone, so the two agree. */
export const phoneDate = instant => moment(instant).format("YYYY-MM-DD");

/** The account and its settings. It is never loading, because sign-in brings a first copy. */
export function useAccount() {
    const { api } = useAccountScope();
    const accountAtSignIn = useSession(session => session.account);
    const { data } = useQuery({
        ...KEPT_OFFLINE,
        queryKey: ACCOUNT_KEY,
        queryFn: () => api.get(endpoints.account),
        initialData: accountAtSignIn,
        initialDataUpdatedAt: 0,
    });
    return data;
}

export function useUpdateAccount() {
    const { api } = useAccountScope();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: changes => api.patch(endpoints.account, changes),
        onSuccess(account) {
            queryClient.setQueryData(ACCOUNT_KEY, account);
            // Targets, currency and time zone colour nearly every other answer.
            queryClient.invalidateQueries();
        },
    });
}

/** Today's date. It is read again whenever the app comes to the front. */
export function useToday() {
    useIsAppActive();
    return phoneDate(new Date());
}

/** Moves the account to the phone's time zone when the user travels. */
export function useTimeZoneSync() {
    const queryClient = useQueryClient();
    const { mutate } = useUpdateAccount();
    const isActive = useIsAppActive();
    const isOnline = useIsOnline();

    useEffect(() => {
        const hasMoved =
            queryClient.getQueryData(ACCOUNT_KEY)?.timeZone !== phoneTimeZone();
        if (isActive && isOnline && hasMoved)
            mutate({ timeZone: phoneTimeZone() });
    }, [isActive, isOnline, mutate, queryClient]);
}

export function useDeleteAccount() {
    const scope = useAccountScope();
    const end = useSession(session => session.end);
    const toast = useToast();
    const hasFailedBefore = useRef(false);

    return useMutation({
        mutationFn: () =>
            scope.api.delete(endpoints.account).catch(error => {
                // When an earlier try lost only its reply, the session went with the account.
                const isGone = hasFailedBefore.current && error.status === 401;
                hasFailedBefore.current = true;
                if (!isGone) throw error;
            }),
        onSuccess() {
            toast("Your account is deleted.");
            return end(scope);
        },
    });
}
