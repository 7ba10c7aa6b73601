import { StyleSheet, useWindowDimensions, View } from "react-native";
import { space } from "../Config/theme";
import FigureRow from "./FigureRow";
import Text from "./Text";

// The average width of a character, in the heading and the caption type.
const VALUE_CHARACTER = 9;
const LABEL_CHARACTER = 6;
// The padding of the screen and of the card, on both sides.
const MARGINS = 4 * space.lg;

const figureWidth = ({ label, value }) =>
    Math.max(value.length * VALUE_CHARACTER, label.length * LABEL_CHARACTER);

function lineWidth(figures) {
    return figures.reduce(
        (sum, figure) => sum + figureWidth(figure),
        (figures.length - 1) * space.sm,
    );
}

/**
 * A card's `{ label, value, color }` figures: side by side, or a row each when they are long.
 * `reservedWidth` is the room that something beside them takes.
 */
const Figures = ({ figures, isInverse = false, reservedWidth = 0 }) => {
    const { width, fontScale } = useWindowDimensions();
    const fitsOnALine =
        (lineWidth(figures) + reservedWidth) * fontScale <= width - MARGINS;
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
    column: { flexGrow: 1, alignItems: "center" },
});
