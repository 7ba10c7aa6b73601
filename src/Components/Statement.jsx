import { lineAmountText } from "@tagworth/rules/statements";
import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../Config/theme";
import { profitColor } from "./Amount";
import FigureRow from "./FigureRow";

const Line = ({ line, currency, isProfit }) => {
    const { label, cents, isTotal, swatch, text } = line;
    return (
        <View style={[styles.line, isTotal && styles.total]}>
            {swatch && (
                <View style={[styles.swatch, { backgroundColor: swatch }]} />
            )}
            <View style={styles.figure}>
                <FigureRow
                    label={label}
                    value={text ?? lineAmountText(line, currency)}
                    labelColor={isTotal ? "ink" : "muted"}
                    variant={isTotal ? "strong" : "label"}
                    color={isTotal && isProfit ? profitColor(cents) : "ink"}
                />
            </View>
        </View>
    );
};

/**
 * A sum set out in `StatementLine`s. A line's `swatch` is its colour in a chart above, and its
 * `text` takes the amount's place.
 */
const Statement = ({ lines, currency, isProfit = false }) => (
    <View style={styles.lines}>
        {lines.map(line => (
            <Line
                key={line.label}
                line={line}
                currency={currency}
                isProfit={isProfit}
            />
        ))}
    </View>
);

export default Statement;

const styles = StyleSheet.create({
    lines: { gap: 6 },
    line: { flexDirection: "row", alignItems: "center", gap: space.sm },
    total: {
        marginTop: 2,
        paddingTop: space.sm,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
    },
    swatch: { width: 10, height: 10, borderRadius: radius.pill },
    figure: { flex: 1 },
});
