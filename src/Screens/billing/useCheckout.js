import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useBuy, useLatePurchases, useRestore } from "../../Api/billing";
import { isTransient } from "../../Api/failures";
import { useToast } from "../../Config/contexts";
import { grantedText, noticeFor } from "./purchaseText";

/** The paywall's Buy and Restore. Once either has worked, it returns to where the user was. */
export function useCheckout() {
    const navigation = useNavigation();
    const toast = useToast();
    const buy = useBuy();
    const restore = useRestore();
    const late = useLatePurchases();

    // The payment may also be from an earlier visit to the paywall.
    const isUnconfirmed =
        buy.data === "unconfirmed" ||
        (late.failureReason !== null && isTransient(late.failureReason));

    const cameLate =
        late.dataUpdatedAt > buy.submittedAt &&
        late.data.some(({ productId }) => productId === buy.variables);

    let success = null;
    if (buy.data === "granted" || cameLate)
        success = grantedText(buy.variables);
    else if (restore.data === "restored") success = noticeFor(restore).message;

    useEffect(() => {
        if (!success || !navigation.isFocused()) return;
        toast(success);
        navigation.goBack();
    }, [success, navigation, toast]);

    const lastTry = restore.submittedAt > buy.submittedAt ? restore : buy;
    return {
        buy: buy.mutate,
        restore: () => restore.mutate(),
        isBuying: buy.isPending,
        isRestoring: restore.isPending,
        isUnconfirmed,
        isBusy: buy.isPending || restore.isPending || success !== null,
        notice: noticeFor(isUnconfirmed ? { data: "unconfirmed" } : lastTry),
    };
}
