import { StyleSheet, useWindowDimensions, View } from "react-native";
import { space } from "../Config/theme";
import FigureRow from "./FigureRow";
import Text from "./Text";

// A figure's characters, on average, in the heading type.
const CHARACTER_WIDTH = 9;
const NARROWEST_FIGURE = 64;
// The padding of the screen and of the card, on both sides.
const MARGINS = 4 * space.lg;

function lineWidth(figures) {
    return figures.reduce(
        (sum, { value }) =>
            sum + Math.max(value.length * CHARACTER_WIDTH, NARROWEST_FIGURE),
        (figures.length - 1) * space.sm,
    );
}

/** A card's `{ label, value, color }` figures: side by side, or a row each when they are long. */
const Figures = ({ figures, isInverse = false }) => {
    const { width, fontScale } = useWindowDimensions();
    const fitsOnALine = lineWidth(figures) * fontScale <= width - MARGINS;
    const Figure = fitsOnALine ? FigureColumn : FigureRow;

    return (
        <View style={fitsOnALine ? styles.line : styles.rows}>
            {figures.map(({ label, value, color }) => (
                <Figure
                    key={label}
                    label={label}
                    value={value}
                    variant="heading"
                    color={isInverse ? "inverse" : color}
                    labelColor={isInverse ? "inverse" : "muted"}
                />
            ))}
        </View>
    );
};

export default Figures;

const FigureColumn = ({ label, value, variant, color, labelColor }) => (
    <View
        accessible
        role="group"
        aria-label={`${label}: ${value}`}
        style={styles.column}
    >
        <Text variant={variant} color={color}>
            {value}
        </Text>
        <Text variant="caption" color={labelColor}>
            {label}
        </Text>
    </View>
);

const styles = StyleSheet.create({
    line: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
    rows: { gap: space.xs },
    column: { flexGrow: 1, minWidth: NARROWEST_FIGURE, alignItems: "center" },
});
