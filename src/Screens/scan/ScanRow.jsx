import { useNavigation } from "@react-navigation/native";
import { photoIdOf } from "@tagworth/rules/scannedItems";
import { StyleSheet, View } from "react-native";
import Photo from "../../Components/Photo";
import Tag from "../../Components/Tag";
import Text from "../../Components/Text";
import Touchable from "../../Components/Touchable";
import { space } from "../../Config/theme";
import { useToday } from "../../stores/today";
import { describeScan } from "./describeScan";
import { useJudgement } from "./useJudgement";

/** Its children go under the title. */
const ScanRow = ({ scan, style, children }) => {
    const navigation = useNavigation();
    const { title, detail, tag, tone } = describeScan(
        scan,
        useJudgement(scan),
        useToday(),
    );

    return (
        <Touchable
            style={[styles.row, style]}
            onPress={() =>
                navigation.navigate("ScanResult", { scanId: scan.id })
            }
        >
            <Photo photoId={photoIdOf(scan)} size={52} />
            <View style={styles.words}>
                <View style={styles.titleLine}>
                    <Text
                        variant="label"
                        numberOfLines={2}
                        style={styles.words}
                    >
                        {title}
                    </Text>
                    {tag && <Tag label={tag} tone={tone} />}
                </View>
                {children}
                <Text variant="caption" color="muted" numberOfLines={2}>
                    {detail}
                </Text>
            </View>
        </Touchable>
    );
};

export default ScanRow;

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.md,
        paddingVertical: space.md,
    },
    words: { flex: 1 },
    titleLine: {
        flexDirection: "row",
        alignItems: "flex-start",
        gap: space.sm,
    },
});
