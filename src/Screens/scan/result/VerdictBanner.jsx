import { moneyText } from "@tagworth/rules/money";
import { StyleSheet, View } from "react-native";
import Icon from "../../../Components/Icon";
import Text from "../../../Components/Text";
import { radius, space, tones } from "../../../Config/theme";
import { VERDICT_LOOKS } from "../useJudgement";

// Neither an unreadable price nor a search under way may leave the last verdict standing.
const NO_VERDICT = { tone: "neutral", verdict: "–" };
const UNCLEAR = {
    ...NO_VERDICT,
    icon: "help-circle",
    reason: "Check the asking price",
};
const SEARCHING = {
    ...NO_VERDICT,
    icon: "search",
    reason: "Looking up sales",
    maxBuy: null,
};

const VerdictBanner = ({
    judgement,
    currency,
    isPriceUnclear,
    isSearching,
}) => {
    const { tone, icon, verdict, reason, maxBuy } = {
        ...judgement,
        ...VERDICT_LOOKS[judgement.verdict],
        ...(isPriceUnclear && UNCLEAR),
        ...(isSearching && SEARCHING),
    };
    const isOnlySimilar = judgement.figures.match === "similar";
    const ink = { color: tones[tone].ink };

    return (
        <View
            accessible
            aria-live="polite"
            style={[bannerStyle, { backgroundColor: tones[tone].tint }]}
        >
            <View style={styles.line}>
                <Icon name={icon} size={30} style={ink} />
                <Text variant="display" style={[styles.verdict, ink]}>
                    {verdict}
                </Text>
                {maxBuy > 0 && (
                    <View style={styles.maxBuy}>
                        <Text variant="caption" style={ink}>
                            {isOnlySimilar ? "If the same, up to" : "Pay up to"}
                        </Text>
                        <Text variant="headline" style={ink}>
                            {moneyText(maxBuy, currency)}
                        </Text>
                    </View>
                )}
            </View>
            <Text variant="label" style={ink}>
                {reason}
            </Text>
        </View>
    );
};

export default VerdictBanner;

export const bannerStyle = {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
};

const styles = StyleSheet.create({
    line: {
        // As tall as with a price to pay, so that nothing jumps when that comes or goes.
        minHeight: 50,
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        alignContent: "center",
        columnGap: space.sm,
    },
    verdict: { flexGrow: 1 },
    maxBuy: { alignItems: "flex-end" },
});
