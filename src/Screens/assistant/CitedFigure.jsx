import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import Text from "../../Components/Text";
import Touchable from "../../Components/Touchable";
import { space } from "../../Config/theme";

/** One figure of an answer. If it is an item's, it opens that item. */
const CitedFigure = ({ figure: { label, value, text, detail, itemId } }) => {
    const navigation = useNavigation();
    const content = (
        <>
            <View style={styles.line}>
                <Text
                    color={itemId ? "primary" : "muted"}
                    numberOfLines={2}
                    style={styles.label}
                >
                    {label}
                </Text>
                <Text variant="label" color={value < 0 ? "loss" : "ink"}>
                    {text}
                </Text>
            </View>
            {Boolean(detail) && (
                <Text variant="caption" color="muted">
                    {detail}
                </Text>
            )}
        </>
    );

    return itemId ? (
        <Touchable
            style={styles.item}
            onPress={() => navigation.navigate("Item", { itemId })}
        >
            {content}
        </Touchable>
    ) : (
        <View accessible>{content}</View>
    );
};

export default CitedFigure;

const styles = StyleSheet.create({
    item: { paddingVertical: space.xs },
    line: { flexDirection: "row", gap: space.md },
    label: { flex: 1 },
});
