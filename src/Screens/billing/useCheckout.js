import { useNavigation } from "@react-navigation/native";
import { isPlan } from "@tagworth/rules/products";
import { useEffect, useState } from "react";
import { useBuy, useLatePurchases, useRestore } from "../../Api/billing";
import { isTransient } from "../../Api/failures";
import {
    usePendingProductIds,
    useSetPending,
} from "../../Api/pendingPurchases";
import { useToast } from "../../Config/contexts";
import { useAccount } from "../../stores/account";
import { grantedText, noticeFor } from "./purchaseText";

/** The paywall's Buy and Restore. Once either has worked, it returns to where the user was. */
export function useCheckout() {
    const navigation = useNavigation();
    const toast = useToast();
    const buy = useBuy(useAccount().id);
    const restore = useRestore();
    const late = useLatePurchases();
    const pendingIds = usePendingProductIds();
    const setPending = useSetPending();
    const [openedAt] = useState(Date.now);

    // The payment may also be from an earlier visit to the paywall.
    const isUnconfirmed =
        buy.data === "unconfirmed" ||
        (late.failureReason !== null && isTransient(late.failureReason));

    // A purchase that was pending or unconfirmed, and was granted while the paywall was open.
    const [cameLate] = late.dataUpdatedAt > openedAt ? late.data : [];

    let success = null;
    if (buy.data === "granted") success = grantedText(buy.variables);
    else if (cameLate) success = grantedText(cameLate.productId);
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
        pendingIds,
        /** The pending purchase that buying `productId` would double, if any. */
        pendingFor: productId =>
            pendingIds.find(
                id => id === productId || (isPlan(id) && isPlan(productId)),
            ),
        forgetPending: productId => setPending(productId, false),
        isBusy: buy.isPending || restore.isPending || success !== null,
        notice: noticeFor(isUnconfirmed ? { data: "unconfirmed" } : lastTry),
    };
}
