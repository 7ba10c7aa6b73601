import { useNavigation } from "@react-navigation/native";
import { countText } from "@tagworth/rules/text";
import { StyleSheet, View } from "react-native";
import { cardSurface } from "../../Components/Card";
import Icon from "../../Components/Icon";
import Notice from "../../Components/Notice";
import Text from "../../Components/Text";
import Touchable from "../../Components/Touchable";
import { colors, radius, space } from "../../Config/theme";
import { useShelf } from "../../stores/scans";

/** The ways to the camera, and back to a shelf that was left unfinished. */
const ScanButtons = () => {
    const navigation = useNavigation();
    const { kept } = useShelf();

    return (
        <>
            <View style={styles.line}>
                <Touchable
                    style={styles.scan}
                    onPress={() => navigation.navigate("Camera")}
                >
                    <Icon name="camera" size={26} color="inverse" />
                    <Text variant="title" color="inverse" style={styles.label}>
                        Scan an item
                    </Text>
                </Touchable>
                <Touchable
                    aria-label="Shelf mode"
                    style={styles.shelf}
                    onPress={() => navigation.navigate("Shelf")}
                >
                    <Icon name="book" size={24} color="primary" />
                    <Text variant="tag" color="primary">
                        Shelf
                    </Text>
                </Touchable>
            </View>
            {kept.length > 0 && (
                <Notice
                    icon="shopping-bag"
                    message={`You kept ${countText(kept.length, "item")} from a shelf.`}
                    action={{
                        label: "Finish",
                        onPress: () => navigation.navigate("ShelfSummary"),
                    }}
                />
            )}
        </>
    );
};

export default ScanButtons;

const styles = StyleSheet.create({
    line: { minHeight: 68, flexDirection: "row", gap: space.md },
    scan: {
        flex: 1,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: space.md,
        paddingHorizontal: space.sm,
        borderRadius: radius.card,
        backgroundColor: colors.primary,
    },
    label: { flexShrink: 1 },
    shelf: {
        ...cardSurface,
        minWidth: 68,
        alignItems: "center",
        justifyContent: "center",
        paddingHorizontal: space.sm,
    },
});
