import { useIsOnline } from "../../Api/connection";
import Button from "../../Components/Button";
import Notice from "../../Components/Notice";
import OfflineNotice from "../../Components/OfflineNotice";
import Text from "../../Components/Text";
import { useAnnouncement } from "../../Components/useAnnouncement";
import PendingNotice from "./PendingNotice";
import { billedText } from "./purchaseText";

/** The paywall's footer: how the last try ended, and the button that buys `product`. */
const Checkout = ({ product, checkout }) => {
    const isOnline = useIsOnline();
    const { notice } = checkout;
    const doubledId = checkout.pendingFor(product.id);
    const pendingId = doubledId ?? checkout.pendingIds[0];
    const action = product.period ? "Subscribe" : `Buy ${product.name}`;

    // A Notice speaks only errors by itself.
    useAnnouncement(notice?.tone !== "loss" && notice?.message);

    return (
        <>
            {pendingId && (
                <PendingNotice
                    productId={pendingId}
                    onDeclined={checkout.forgetPending}
                />
            )}
            {notice ? (
                <Notice {...notice} />
            ) : (
                <OfflineNotice message="Buying needs a signal." />
            )}
            <Button
                label={`${action} for ${billedText(product)}`}
                busy={checkout.isBuying}
                disabled={
                    checkout.isBusy ||
                    checkout.isUnconfirmed ||
                    Boolean(doubledId) ||
                    !isOnline
                }
                onPress={() => checkout.buy(product.id)}
            />
            <Text variant="caption" color="muted" align="center">
                {product.period
                    ? `Renews every ${product.period} until you cancel.`
                    : "One payment. Credits never expire."}
            </Text>
        </>
    );
};

export default Checkout;
