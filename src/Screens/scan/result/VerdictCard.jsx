import { percentText } from "@tagworth/rules/money";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { profitColor } from "../../../Components/Amount";
import { cardSurface } from "../../../Components/Card";
import Figures from "../../../Components/Figures";
import Icon from "../../../Components/Icon";
import Text from "../../../Components/Text";
import Touchable from "../../../Components/Touchable";
import { useIsShortScreen } from "../../../Components/useIsShortScreen";
import { amountText } from "../../../Components/wording";
import { space, TOUCH_TARGET } from "../../../Config/theme";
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

/**
 * `price` holds the props of the asking price's field. On a short phone the fields start folded
 * away, to leave room for the sales.
 */
const VerdictCard = ({
    judgement,
    currency,
    price,
    isSearching,
    onPlatform,
    children,
}) => {
    const canFold = useIsShortScreen();
    const [isOpen, setIsOpen] = useState(false);
    const hasNoPrice = price.value === null;
    const isPriceUnclear = Boolean(price.error);

    return (
        <View style={cardSurface}>
            <VerdictBanner
                judgement={judgement}
                currency={currency}
                isPriceUnclear={isPriceUnclear}
                isSearching={isSearching}
            />
            <View style={styles.summary}>
                <View style={styles.figures}>
                    <Figures
                        figures={figuresOf(judgement, currency)}
                        reservedWidth={canFold ? TOUCH_TARGET : 0}
                    />
                </View>
                {canFold && (
                    <FoldButton
                        label={hasNoPrice ? "Add price" : "Adjust"}
                        isOpen={isOpen}
                        disabled={isOpen && isPriceUnclear}
                        onPress={() => setIsOpen(!isOpen)}
                    />
                )}
            </View>
            {(isOpen || !canFold) && (
                <View style={styles.fields}>
                    <DealFields
                        price={{ ...price, autoFocus: isOpen && hasNoPrice }}
                        platform={judgement.platform}
                        currency={currency}
                        onPlatform={onPlatform}
                    />
                    {children}
                </View>
            )}
        </View>
    );
};

export default VerdictCard;

const FoldButton = ({ label, isOpen, ...props }) => (
    <Touchable aria-expanded={isOpen} style={styles.fold} {...props}>
        <Icon
            name={isOpen ? "chevron-up" : "sliders"}
            size={18}
            color="primary"
        />
        <Text variant="tag" color="primary">
            {isOpen ? "Hide" : label}
        </Text>
    </Touchable>
);

const styles = StyleSheet.create({
    summary: {
        flexDirection: "row",
        alignItems: "center",
        paddingHorizontal: space.lg,
        paddingVertical: space.xs,
    },
    figures: { flex: 1 },
    fold: {
        alignItems: "center",
        justifyContent: "space-evenly",
        marginLeft: space.xs,
        marginRight: -space.xs,
    },
    fields: {
        gap: space.sm,
        paddingHorizontal: space.lg,
        paddingTop: space.xs,
        paddingBottom: space.md,
    },
});
