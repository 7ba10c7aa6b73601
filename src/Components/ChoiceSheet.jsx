import { StyleSheet, View } from "react-native";
import { space } from "../Config/theme";
import Icon from "./Icon";
import Rows from "./Rows";
import Sheet from "./Sheet";
import Text from "./Text";
import Touchable from "./Touchable";

/** Picks one of the `{ value, label, detail }` options, then closes. Children go above them. */
const ChoiceSheet = ({ options, selected, onSelect, children, ...sheet }) => {
    const choose = value => {
        sheet.onClose();
        onSelect(value);
    };

    return (
        <Sheet {...sheet}>
            {children}
            <Rows>
                {options.map(({ value, label, detail }) => (
                    <Touchable
                        key={value}
                        role="radio"
                        aria-checked={value === selected}
                        style={styles.option}
                        onPress={() => choose(value)}
                    >
                        <View style={styles.words}>
                            <Text variant="label">{label}</Text>
                            {detail && (
                                <Text variant="caption" color="muted">
                                    {detail}
                                </Text>
                            )}
                        </View>
                        {value === selected && (
                            <Icon name="check" color="primary" />
                        )}
                    </Touchable>
                ))}
            </Rows>
        </Sheet>
    );
};

export default ChoiceSheet;

const styles = StyleSheet.create({
    option: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.md,
        paddingVertical: space.md,
    },
    words: { flex: 1 },
});
