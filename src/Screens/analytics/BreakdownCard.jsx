import { isProfitUnknown } from "@tagworth/rules/analytics";
import { moneyText, percentText } from "@tagworth/rules/money";
import { countText } from "@tagworth/rules/text";
import { StyleSheet, View } from "react-native";
import Card from "../../Components/Card";
import ShortList from "../../Components/ShortList";
import Tag from "../../Components/Tag";
import Text from "../../Components/Text";
import { factsText } from "../../Components/wording";
import { colors, radius, space } from "../../Config/theme";

const FIRST_ROWS = 5;

function detailsOf({ itemsSold, roiPct, unknownCostCount }) {
    return [
        countText(itemsSold, "sold", "sold"),
        roiPct !== null && `ROI ${percentText(roiPct)}`,
        unknownCostCount > 0 && `${unknownCostCount} with no cost`,
    ].filter(Boolean);
}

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
            <Text variant="caption" color="muted">
                {factsText(details)}
            </Text>
            <View
                style={[
                    styles.bar,
                    isLoss && styles.lossBar,
                    { width: `${share * 100}%` },
                ]}
            />
        </View>
    );
};

/** Groups of sales, each with its profit and a bar to compare them by. */
const BreakdownCard = ({ title, groups, best, currency }) => {
    const largest = groups.reduce(
        (most, group) => Math.max(most, Math.abs(group.profit)),
        1,
    );
    return (
        <Card title={title}>
            <ShortList
                rows={groups}
                count={FIRST_ROWS}
                label={title}
                renderRow={group => (
                    <GroupRow
                        key={group.key ?? ""}
                        group={group}
                        share={Math.abs(group.profit) / largest}
                        isBest={group === best}
                        currency={currency}
                    />
                )}
            />
        </Card>
    );
};

export default BreakdownCard;

const styles = StyleSheet.create({
    line: { flexDirection: "row", gap: space.sm },
    name: {
        flex: 1,
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        columnGap: space.sm,
    },
    shrinking: { flexShrink: 1 },
    bar: {
        height: 6,
        minWidth: 6,
        marginTop: space.xs,
        borderRadius: radius.pill,
        backgroundColor: colors.primaryLight,
    },
    lossBar: { backgroundColor: colors.loss },
});
