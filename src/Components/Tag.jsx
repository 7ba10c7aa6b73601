import { StyleSheet, View } from "react-native";
import { radius, space, tones } from "../Config/theme";
import Icon from "./Icon";
import Text from "./Text";

const Tag = ({ label, icon, tone = "neutral", style }) => (
    <View style={[styles.tag, { backgroundColor: tones[tone].tint }, style]}>
        {icon && (
            <Icon name={icon} size={12} style={{ color: tones[tone].ink }} />
        )}
        <Text variant="tag" style={[styles.label, { color: tones[tone].ink }]}>
            {label}
        </Text>
    </View>
);

export default Tag;

const styles = StyleSheet.create({
    tag: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.xs,
        paddingHorizontal: 10,
        paddingVertical: 2,
        borderRadius: radius.control,
    },
    label: { flexShrink: 1 },
});
