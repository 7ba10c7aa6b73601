import { ScrollView, StyleSheet, View } from "react-native";
import { space } from "../Config/theme";
import Pill from "./Pill";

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
                {options.map(option => (
                    <Pill
                        key={option.value}
                        label={option.label}
                        role={isChoice ? "radio" : "button"}
                        isChecked={
                            isChoice ? option.value === selected : undefined
                        }
                        onPress={() => onSelect(option.value)}
                    />
                ))}
            </View>
        </ScrollView>
    );
};

export default Pills;

const styles = StyleSheet.create({
    scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
    line: { flexDirection: "row", gap: space.sm, paddingHorizontal: space.lg },
});
