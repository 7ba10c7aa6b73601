import { useServices, useToast } from "../../Config/contexts";

/** Gives a function that opens the store's subscriptions page. */
export function useManageSubscription() {
    const { billing } = useServices();
    const toast = useToast();
    return () =>
        billing.manageSubscription().catch(error => toast(error.message));
}
