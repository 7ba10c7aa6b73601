import { compWindow } from "@tagworth/rules/compFigures";
import { dayText } from "@tagworth/rules/dates";
import { countText } from "@tagworth/rules/text";
import { StyleSheet, View } from "react-native";
import { useToday } from "../../../Api/account";
import Photo from "../../../Components/Photo";
import Text from "../../../Components/Text";
import Touchable from "../../../Components/Touchable";
import { factsText } from "../../../Components/wording";
import { space } from "../../../Config/theme";

/** What the item was taken to be. The whole row opens the title for editing. */
const Identity = ({ scan, compCount, onEditTitle }) => {
    const today = useToday();
    const facts = [
        scan.deep && "Deep Scan",
        scan.category,
        scan.isGuess
            ? "Best guess"
            : `${countText(compCount, "sale")} in ${compWindow(scan.deep).days} days`,
        scan.appraisedOn !== today &&
            `as of ${dayText(scan.appraisedOn, today)}`,
    ];

    return (
        <Touchable style={styles.row} onPress={onEditTitle}>
            {scan.photoIds.length > 0 && (
                <Photo photoId={scan.photoIds[0]} size={52} />
            )}
            <View style={styles.words}>
                <Text
                    variant="heading"
                    numberOfLines={scan.isGuess ? undefined : 3}
                >
                    {scan.title}
                </Text>
                <Text variant="caption" color="muted">
                    {factsText(facts)}
                </Text>
                <Text variant="caption" color="primary">
                    Wrong item? Edit title and re-search
                </Text>
            </View>
        </Touchable>
    );
};

export default Identity;

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: space.md },
    words: { flex: 1 },
});
