import { StyleSheet, View } from "react-native";
import Amount from "../../../Components/Amount";
import Icon from "../../../Components/Icon";
import IconTile from "../../../Components/IconTile";
import Text from "../../../Components/Text";
import Touchable from "../../../Components/Touchable";
import { amountText } from "../../../Components/wording";
import { colors, space } from "../../../Config/theme";

/** One step of a timeline. `profit`, if given, is what it did to the item's profit. */
const HistoryRow = ({
    icon,
    tone,
    title,
    detail,
    profit,
    currency,
    isLast,
    onPress,
}) => {
    const Row = onPress ? Touchable : View;
    const hasProfit = profit !== undefined;
    const spoken = [
        title,
        detail,
        hasProfit && `${amountText(profit, currency)} profit`,
    ];

    return (
        <Row
            accessible
            role={onPress ? "button" : "group"}
            aria-label={spoken.filter(Boolean).join(", ")}
            style={styles.row}
            onPress={onPress}
        >
            <View style={styles.rail}>
                <IconTile icon={icon} tone={tone} size={36} />
                {!isLast && <View style={styles.thread} />}
            </View>
            <View style={[styles.words, !isLast && styles.spaced]}>
                <Text variant="label">{title}</Text>
                <Text variant="caption" color="muted">
                    {detail}
                </Text>
            </View>
            {hasProfit && (
                <Amount
                    variant="strong"
                    cents={profit}
                    currency={currency}
                    isProfit
                />
            )}
            {onPress && (
                <Icon
                    name="chevron-right"
                    color="muted"
                    style={styles.chevron}
                />
            )}
        </Row>
    );
};

export default HistoryRow;

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: space.md },
    rail: { alignItems: "center" },
    thread: { flex: 1, width: 2, backgroundColor: colors.divider },
    words: { flex: 1 },
    spaced: { paddingBottom: space.md },
    chevron: { marginLeft: -space.md, marginRight: -space.sm },
});
