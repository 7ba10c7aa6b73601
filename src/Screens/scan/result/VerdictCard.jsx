import { percentText } from "@tagworth/rules/money";
import { StyleSheet, View } from "react-native";
import { profitColor } from "../../../Components/Amount";
import { cardSurface } from "../../../Components/Card";
import Figures from "../../../Components/Figures";
import { amountText } from "../../../Components/wording";
import { space } from "../../../Config/theme";
import DealFields from "./DealFields";
import VerdictBanner from "./VerdictBanner";

/** Until there is an asking price, what a sale would leave takes the place of profit and ROI. */
function figuresOf({ suggestedList, net, estProfit, roiPct }, currency) {
    const listAt = {
        label: "List at",
        value: amountText(suggestedList, currency),
    };
    if (estProfit === null) {
        const color = net < 0 ? "loss" : "ink";
        return [
            listAt,
            { label: "You keep", value: amountText(net, currency), color },
        ];
    }

    const color = profitColor(estProfit);
    return [
        listAt,
        { label: "Est. profit", value: amountText(estProfit, currency), color },
        { label: "ROI", value: percentText(roiPct), color },
    ];
}

/** `price` holds the props of the asking price's field. */
const VerdictCard = ({
    judgement,
    currency,
    price,
    isSearching,
    onPlatform,
    children,
}) => (
    <View style={cardSurface}>
        <VerdictBanner
            judgement={judgement}
            currency={currency}
            isPriceUnclear={Boolean(price.error)}
            isSearching={isSearching}
        />
        <View style={styles.body}>
            <Figures figures={figuresOf(judgement, currency)} />
            <DealFields
                price={price}
                platform={judgement.platform}
                currency={currency}
                onPlatform={onPlatform}
            />
            {children}
        </View>
    </View>
);

export default VerdictCard;

const styles = StyleSheet.create({
    body: {
        gap: space.sm,
        paddingHorizontal: space.lg,
        paddingTop: space.sm,
        paddingBottom: space.md,
    },
});
