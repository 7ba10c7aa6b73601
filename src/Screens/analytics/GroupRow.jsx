import { isProfitUnknown } from "@tagworth/rules/analytics";
import { moneyText, percentText } from "@tagworth/rules/money";
import { countText } from "@tagworth/rules/text";
import { StyleSheet, View } from "react-native";
import Tag from "../../Components/Tag";
import Text from "../../Components/Text";
import { factsText } from "../../Components/wording";
import { colors, radius, space } from "../../Config/theme";

function detailsOf({ itemsSold, returnCount, roiPct, unknownCostCount }) {
    return [
        countText(itemsSold, "sold", "sold"),
        returnCount > 0 && countText(returnCount, "return"),
        roiPct !== null && `ROI ${percentText(roiPct)}`,
        unknownCostCount > 0 && `${unknownCostCount} with no cost`,
    ].filter(Boolean);
}

/** A group of sales with its profit, and a bar of `share` to compare it by. */
const GroupRow = ({ group, share, isBest, currency }) => {
    const profit = isProfitUnknown(group)
        ? "Unknown"
        : moneyText(group.profit, currency);
    const details = detailsOf(group);
    const isLoss = group.profit < 0;

    return (
        <View
            accessible
            role="group"
            aria-label={`${group.name}${isBest ? ", best" : ""}: ${[profit, ...details].join(", ")}`}
        >
            <View style={styles.line}>
                <View style={styles.name}>
                    <Text
                        variant="label"
                        numberOfLines={3}
                        style={styles.shrinking}
                    >
                        {group.name}
                    </Text>
                    {isBest && (
                        <Tag label="Best" tone={isLoss ? "neutral" : "gain"} />
                    )}
                </View>
                <Text variant="strong" color={isLoss ? "loss" : "ink"}>
                    {profit}
                </Text>
            </View>
            <View style={styles.line}>
                <Text variant="caption" color="muted" style={styles.details}>
                    {factsText(details)}
                </Text>
                <View style={styles.track}>
                    <View
                        style={[
                            styles.bar,
                            isLoss && styles.lossBar,
                            { width: `${share * 100}%` },
                        ]}
                    />
                </View>
            </View>
        </View>
    );
};

export default GroupRow;

const styles = StyleSheet.create({
    line: { flexDirection: "row", alignItems: "center", gap: space.sm },
    name: {
        flex: 1,
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        columnGap: space.sm,
    },
    shrinking: { flexShrink: 1 },
    details: { flex: 1 },
    track: {
        width: "26%",
        borderRadius: radius.pill,
        backgroundColor: colors.primaryTint,
    },
    bar: {
        height: 6,
        minWidth: 6,
        borderRadius: radius.pill,
        backgroundColor: colors.primaryLight,
    },
    lossBar: { backgroundColor: colors.loss },
});
