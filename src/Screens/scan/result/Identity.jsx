import { photoIdOf } from "@tagworth/rules/scannedItems";
import { StyleSheet, View } from "react-native";
import Photo from "../../../Components/Photo";
import Text from "../../../Components/Text";
import Touchable from "../../../Components/Touchable";
import { useIsShortScreen } from "../../../Components/useIsShortScreen";
import { factsText } from "../../../Components/wording";
import { space } from "../../../Config/theme";
import { saleCountText } from "./salesText";

/** What the item was taken to be. The whole row opens the title for editing. */
const Identity = ({ scan, figures, search, onEditTitle }) => {
    const isShort = useIsShortScreen();
    const photoId = photoIdOf(scan);
    const facts = factsText([
        scan.deep && "Deep Scan",
        scan.category,
        figures.compCount > 0 && saleCountText(figures, scan.deep),
    ]);

    return (
        <Touchable
            disabled={search.isRunning}
            style={styles.row}
            onPress={onEditTitle}
        >
            {photoId && <Photo photoId={photoId} size={56} />}
            <View style={styles.words}>
                <Text
                    variant={isShort ? "strong" : "heading"}
                    numberOfLines={2}
                >
                    {search.running?.title ?? scan.title}
                </Text>
                {facts !== "" && (
                    <Text variant="caption" color="muted">
                        {facts}
                    </Text>
                )}
                <Text variant="caption" color="primary">
                    Wrong item? Edit title and re-search
                </Text>
            </View>
        </Touchable>
    );
};

export default Identity;

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.md,
        marginTop: -space.xs,
    },
    words: { flex: 1 },
});
