import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, space, TOUCH_TARGET } from "../Config/theme";
import Text from "./Text";

const TopBar = ({ title, titleAlign = "center", leading, trailing }) => {
    const insets = useSafeAreaInsets();
    return (
        <View style={[styles.ground, { paddingTop: insets.top }]}>
            <View style={styles.bar}>
                <View style={styles.side}>{leading}</View>
                <Text
                    variant="heading"
                    color="inverse"
                    role="heading"
                    align={titleAlign}
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.2}
                    style={styles.title}
                >
                    {title}
                </Text>
                <View style={styles.side}>{trailing}</View>
            </View>
        </View>
    );
};

export default TopBar;

const styles = StyleSheet.create({
    ground: { backgroundColor: colors.primary },
    bar: {
        minHeight: 56,
        flexDirection: "row",
        alignItems: "center",
        gap: space.xs,
        paddingHorizontal: space.xs,
    },
    side: { minWidth: TOUCH_TARGET },
    title: { flex: 1 },
});
