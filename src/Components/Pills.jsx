import { ScrollView, StyleSheet, View } from "react-native";
import { colors, radius, space } from "../Config/theme";
import Text from "./Text";
import Touchable from "./Touchable";

/**
 * A scrolling line of `{ value, label }` pills. With `selected` they are a choice of one;
 * without it, each is a button. It runs to the edges of a padded screen.
 */
const Pills = ({ label, options, selected, onSelect }) => {
    const isChoice = selected !== undefined;
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
        >
            <View
                role={isChoice ? "radiogroup" : "group"}
                aria-label={label}
                style={styles.line}
            >
                {options.map(option => {
                    const isSelected = option.value === selected;
                    return (
                        <Touchable
                            key={option.value}
                            role={isChoice ? "radio" : "button"}
                            aria-checked={isChoice ? isSelected : undefined}
                            style={styles.target}
                            onPress={() => onSelect(option.value)}
                        >
                            <View
                                style={[
                                    styles.pill,
                                    isSelected && styles.selected,
                                ]}
                            >
                                <Text
                                    variant="label"
                                    color={isSelected ? "inverse" : "ink"}
                                >
                                    {option.label}
                                </Text>
                            </View>
                        </Touchable>
                    );
                })}
            </View>
        </ScrollView>
    );
};

export default Pills;

const styles = StyleSheet.create({
    scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
    line: { flexDirection: "row", gap: space.sm, paddingHorizontal: space.lg },
    target: { justifyContent: "center" },
    pill: {
        paddingHorizontal: 14,
        paddingVertical: space.sm,
        borderRadius: radius.pill,
        backgroundColor: colors.fill,
    },
    selected: { backgroundColor: colors.primary },
});
