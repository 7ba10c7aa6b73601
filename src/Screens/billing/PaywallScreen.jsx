import { isPlan } from "@tagworth/rules/products";
import { useState } from "react";
import { View } from "react-native";
import { useProducts } from "../../Api/billing";
import { useUsage } from "../../Api/usage";
import Button from "../../Components/Button";
import LegalLinks from "../../Components/LegalLinks";
import Notice from "../../Components/Notice";
import NotLoaded from "../../Components/NotLoaded";
import Screen from "../../Components/Screen";
import Text from "../../Components/Text";
import Checkout from "./Checkout";
import DebtNotice from "./DebtNotice";
import Offers from "./Offers";
import Pitch from "./Pitch";
import { useCheckout } from "./useCheckout";

const RENEWAL_TERMS =
    "A plan renews at the price shown unless you cancel in your store account at least 24 hours before.";

/** The kind in focus comes first. A subscriber sees no plans, or they could pay for two. */
function shelvesOf(products, focus, isSubscriber) {
    const plans = products.filter(({ id }) => isPlan(id));
    const packs = products.filter(({ id }) => !isPlan(id));
    const shelves = [
        { kind: "plans", products: isSubscriber ? [] : plans },
        { kind: "credits", products: packs },
    ].filter(shelf => shelf.products.length > 0);
    return focus === "credits" ? shelves.reverse() : shelves;
}

const PaywallScreen = ({ route }) => {
    const { focus, reason } = route.params;
    const { data: usage } = useUsage();
    const { data: products = [], error, refetch } = useProducts();
    const checkout = useCheckout();
    const [chosenId, setChosenId] = useState(null);

    const isSubscriber = usage?.plan === "subscriber";
    const shelves = shelvesOf(products, focus, isSubscriber);
    const offered = shelves.flatMap(shelf => shelf.products);
    const selected = offered.find(({ id }) => id === chosenId) ?? offered[0];

    const footer = selected ? (
        <Checkout product={selected} checkout={checkout} />
    ) : (
        checkout.notice && <Notice {...checkout.notice} />
    );

    return (
        <Screen title="Get more scans" footer={footer}>
            <Pitch reason={reason} resetsOn={usage?.resetsOn} />
            {usage?.credits < 0 && <DebtNotice owed={-usage.credits} />}
            {!selected && <NotLoaded error={error} onRetry={refetch} />}
            {shelves.map(shelf => (
                <Offers
                    key={shelf.kind}
                    {...shelf}
                    selected={selected}
                    onSelect={setChosenId}
                />
            ))}
            <View>
                <Button
                    label="Restore purchases"
                    variant="link"
                    busy={checkout.isRestoring}
                    disabled={checkout.isBusy}
                    onPress={checkout.restore}
                />
                {!isSubscriber && (
                    <Text variant="caption" color="muted" align="center">
                        {RENEWAL_TERMS}
                    </Text>
                )}
                <LegalLinks />
            </View>
        </Screen>
    );
};

export default PaywallScreen;
