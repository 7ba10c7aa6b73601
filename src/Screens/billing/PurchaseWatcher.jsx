import { useEffect } from "react";
import { useEntitlementCheck, useLatePurchases } from "../../Api/billing";
import { useServices, useToast } from "../../Config/contexts";
import { grantedText } from "./purchaseText";

/** Sees to purchases that complete away from the paywall. It draws nothing. */
const PurchaseWatcher = () => {
    const { billing } = useServices();
    const toast = useToast();
    const { data: granted, refetch } = useLatePurchases();

    useEntitlementCheck();
    useEffect(
        () => billing.onPurchasesChanged(() => refetch()),
        [billing, refetch],
    );
    useEffect(() => {
        granted?.forEach(({ productId }) => toast(grantedText(productId)));
    }, [granted, toast]);

    return null;
};

export default PurchaseWatcher;
