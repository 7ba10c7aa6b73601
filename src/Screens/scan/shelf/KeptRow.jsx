import { moneyText } from "@tagworth/rules/money";
import { photoIdOf } from "@tagworth/rules/scannedItems";
import { expectedProfit } from "@tagworth/rules/shelf";
import { StyleSheet, View } from "react-native";
import { profitColor } from "../../../Components/Amount";
import IconButton from "../../../Components/IconButton";
import Photo from "../../../Components/Photo";
import Tag from "../../../Components/Tag";
import Text from "../../../Components/Text";
import { space } from "../../../Config/theme";
import { useToday } from "../../../stores/today";
import AmountBox from "../AmountBox";
import { describeScan } from "../describeScan";

/** A kept item, with what it cost and what it should make. */
const KeptRow = ({ row, form, currency, onPutBack }) => {
    const { scan, judgement, cost } = row;
    const { title, detail, tag, tone } = describeScan(
        scan,
        judgement,
        useToday(),
    );
    const profit = expectedProfit(row);
    const error = form.submitCount > 0 && form.errors.costs?.[scan.id];

    return (
        <View style={styles.row}>
            <View style={styles.line}>
                <Photo photoId={photoIdOf(scan)} size={44} />
                <Text variant="label" numberOfLines={2} style={styles.wide}>
                    {title}
                </Text>
                <IconButton
                    icon="x"
                    size={18}
                    color="muted"
                    label={`Put back ${title}`}
                    style={styles.putBack}
                    onPress={onPutBack}
                />
            </View>
            <View style={styles.line}>
                <View style={[styles.wide, styles.outcome]}>
                    {judgement && <Tag label={tag} tone={tone} />}
                    {profit === null ? (
                        <Text variant="caption" color="muted">
                            {detail}
                        </Text>
                    ) : (
                        <Text variant="tag" color={profitColor(profit)}>
                            {moneyText(profit, currency)} profit
                        </Text>
                    )}
                </View>
                <AmountBox
                    label={`Cost of ${title}`}
                    note="paid"
                    currency={currency}
                    value={cost}
                    error={error}
                    style={styles.cost}
                    onChange={typed =>
                        form.setFieldValue("costs", {
                            ...form.values.costs,
                            [scan.id]: typed,
                        })
                    }
                />
            </View>
            {error && (
                <Text variant="caption" color="loss" role="alert" align="right">
                    {error}
                </Text>
            )}
        </View>
    );
};

export default KeptRow;

const styles = StyleSheet.create({
    row: { gap: space.xs, paddingVertical: space.md },
    line: { flexDirection: "row", alignItems: "center", gap: space.md },
    wide: { flex: 1 },
    outcome: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        columnGap: space.sm,
    },
    putBack: { marginRight: -space.md },
    cost: { width: 132, gap: space.xs },
});
