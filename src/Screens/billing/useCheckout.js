import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useBuy, useLatePurchases, useRestore } from "../../Api/billing";
import { useToast } from "../../Config/contexts";
import { grantedText, noticeFor } from "./purchaseText";

/** The paywall's Buy and Restore. Once either has worked, it returns to where the user was. */
export function useCheckout() {
    const navigation = useNavigation();
    const toast = useToast();
    const buy = useBuy();
    const restore = useRestore();
    const late = useLatePurchases();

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

    return {
        buy,
        restore,
        isBusy: buy.isPending || restore.isPending || success !== null,
        notice: noticeFor(
            restore.submittedAt > buy.submittedAt ? restore : buy,
        ),
    };
}
