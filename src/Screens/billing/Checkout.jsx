import { useIsOnline } from "../../Api/connection";
import Button from "../../Components/Button";
import Notice from "../../Components/Notice";
import Text from "../../Components/Text";
import { useAnnouncement } from "../../Components/useAnnouncement";
import { billedText } from "./purchaseText";

const OFFLINE = {
    tone: "caution",
    icon: "cloud-off",
    message: "Offline. Buying needs a signal.",
};

/** The paywall's footer: how the last try ended, and the button that buys `product`. */
const Checkout = ({ product, checkout }) => {
    const isOnline = useIsOnline();
    const notice = checkout.notice ?? (isOnline ? null : OFFLINE);
    const action = product.period ? "Subscribe" : `Buy ${product.name}`;

    // A Notice speaks only errors by itself.
    useAnnouncement(notice?.tone !== "loss" && notice?.message);

    return (
        <>
            {notice && <Notice {...notice} />}
            <Button
                label={`${action} for ${billedText(product)}`}
                busy={checkout.isBuying}
                disabled={
                    checkout.isBusy || checkout.isUnconfirmed || !isOnline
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
