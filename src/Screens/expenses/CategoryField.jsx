import { EXPENSE_CATEGORIES } from "@tagworth/rules/expenses";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Labelled from "../../Components/form/Labelled";
import Icon from "../../Components/Icon";
import Text from "../../Components/Text";
import Touchable from "../../Components/Touchable";
import { colors, radius, space } from "../../Config/theme";
import { CATEGORY_ICONS } from "./categoryIcons";

// Room for "Advertising". With larger text, fewer tiles share a line.
const NARROWEST_TILE = 76;

const CategoryField = ({ value, error, onChange }) => {
    const { fontScale } = useWindowDimensions();
    return (
        <Labelled label="Category" error={error}>
            <View role="radiogroup" aria-label="Category" style={styles.grid}>
                {Object.entries(EXPENSE_CATEGORIES).map(([category, name]) => {
                    const isSelected = category === value;
                    return (
                        <Touchable
                            key={category}
                            role="radio"
                            aria-checked={isSelected}
                            aria-label={name}
                            style={[
                                styles.tile,
                                { minWidth: NARROWEST_TILE * fontScale },
                                isSelected && styles.selected,
                            ]}
                            onPress={() => onChange(category)}
                        >
                            <Icon
                                name={CATEGORY_ICONS[category]}
                                size={18}
                                color={isSelected ? "inverse" : "primaryDark"}
                            />
                            <Text
                                variant="caption"
                                color={isSelected ? "inverse" : "ink"}
                                align="center"
                            >
                                {name}
                            </Text>
                        </Touchable>
                    );
                })}
            </View>
        </Labelled>
    );
};

export default CategoryField;

const styles = StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
    tile: {
        flexGrow: 1,
        flexBasis: "30%",
        alignItems: "center",
        gap: 2,
        paddingVertical: space.sm,
        borderRadius: radius.control,
        backgroundColor: colors.page,
    },
    selected: { backgroundColor: colors.primary },
});
