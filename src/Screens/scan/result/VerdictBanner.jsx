import { moneyText } from "@tagworth/rules/money";
import { StyleSheet, View } from "react-native";
import Icon from "../../../Components/Icon";
import Text from "../../../Components/Text";
import { radius, space, tones } from "../../../Config/theme";
import { VERDICT_LOOKS } from "../useJudgement";

// An unreadable price must not leave the last verdict standing.
const NO_VERDICT = {
    tone: "neutral",
    icon: "help-circle",
    verdict: "–",
    reason: "Check the asking price",
};

const VerdictBanner = ({ judgement, currency, isPriceUnclear }) => {
    const { tone, icon, verdict, reason } = isPriceUnclear
        ? NO_VERDICT
        : { ...judgement, ...VERDICT_LOOKS[judgement.verdict] };
    const ink = { color: tones[tone].ink };

    return (
        <View
            accessible
            aria-live="polite"
            style={[styles.banner, { backgroundColor: tones[tone].tint }]}
        >
            <View style={styles.line}>
                <Icon name={icon} size={30} style={ink} />
                <Text variant="display" style={[styles.verdict, ink]}>
                    {verdict}
                </Text>
                {judgement.maxBuy > 0 && (
                    <View>
                        <Text variant="caption" style={ink}>
                            Pay up to
                        </Text>
                        <Text variant="headline" style={ink}>
                            {moneyText(judgement.maxBuy, currency)}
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

const styles = StyleSheet.create({
    banner: {
        margin: -space.lg,
        marginBottom: 0,
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
        borderTopLeftRadius: radius.card,
        borderTopRightRadius: radius.card,
    },
    line: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        columnGap: space.sm,
    },
    verdict: { flexGrow: 1 },
});
