import { DEEP_SCAN_CREDITS, FAIR_USE_SCANS } from "@tagworth/rules/allowance";
import { yearlySavingPct } from "@tagworth/rules/products";
import { StyleSheet, View } from "react-native";
import Heading from "../../Components/Heading";
import Text from "../../Components/Text";
import { space } from "../../Config/theme";
import Offer from "./Offer";

const WORDS = {
    plans: {
        title: "Subscription",
        detail: `${FAIR_USE_SCANS} scans a month, Deep Scans included.`,
    },
    credits: {
        title: "Credit packs",
        detail: `A scan costs 1 credit and a Deep Scan ${DEEP_SCAN_CREDITS}.`,
    },
};

function savingBadge(product, products) {
    const monthly = products.find(({ period }) => period === "month");
    if (product.period !== "year" || !monthly) return null;
    const saving = yearlySavingPct(monthly.price, product.price);
    return saving > 0 ? `Save ${saving}%` : null;
}

/** The products of one `kind`: "plans" or "credits". */
const Offers = ({ kind, products, selected, onSelect }) => (
    <View
        role="radiogroup"
        aria-label={WORDS[kind].title}
        style={styles.offers}
    >
        <View style={styles.words}>
            <Heading>{WORDS[kind].title}</Heading>
            <Text variant="caption" color="muted">
                {WORDS[kind].detail}
            </Text>
        </View>
        {products.map(product => (
            <Offer
                key={product.id}
                product={product}
                badge={savingBadge(product, products)}
                isSelected={product.id === selected.id}
                onPress={() => onSelect(product.id)}
            />
        ))}
    </View>
);

export default Offers;

const styles = StyleSheet.create({
    offers: { gap: space.sm },
    words: { marginHorizontal: space.xs },
});
