import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { isOutOfScans } from "../../Api/failures";
import Photo from "../../Components/Photo";
import Tag from "../../Components/Tag";
import Text from "../../Components/Text";
import Touchable from "../../Components/Touchable";
import { space } from "../../Config/theme";
import { kindText } from "./kindText";
import { useJudgement, VERDICT_LOOKS } from "./useJudgement";

function describe(scan, judgement) {
    const title = scan.title ?? (scan.deep ? "Deep Scan" : "New scan");
    if (judgement) {
        return {
            title,
            detail: judgement.reason,
            tag: judgement.verdict,
            tone: VERDICT_LOOKS[judgement.verdict].tone,
        };
    }
    if (isOutOfScans(scan.refusal))
        return { title, detail: "Waiting for more scans", tag: "Pending" };
    if (scan.refusal)
        return { title, detail: scan.refusal.message, tag: "Failed" };
    if (scan.status === "queued")
        return {
            title,
            detail: scan.isOnItsWay ? "Uploading" : "Waiting to upload",
            tag: "Pending",
        };
    if (scan.status === "pending")
        return { title, detail: "Looking it up", tag: "Pending" };
    if (scan.failure === "error")
        return { title, detail: "We couldn't finish this scan", tag: "Failed" };
    if (scan.failure)
        return {
            title: scan.kind ? kindText(scan.kind) : "Not recognised",
            detail: "Tap to name it",
        };
    return { title, detail: "Tap to see the result" };
}

const ScanRow = ({ scan, date, style }) => {
    const navigation = useNavigation();
    const { title, detail, tag, tone } = describe(scan, useJudgement(scan));

    return (
        <Touchable
            style={[styles.row, style]}
            onPress={() =>
                navigation.navigate("ScanResult", { scanId: scan.id })
            }
        >
            <Photo photoId={scan.photoIds[0]} size={52} />
            <View style={styles.words}>
                <Text variant="label" numberOfLines={1}>
                    {title}
                </Text>
                <Text variant="caption" color="muted" numberOfLines={2}>
                    {date ? `${date} · ${detail}` : detail}
                </Text>
            </View>
            {tag && <Tag label={tag} tone={tone} />}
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
});
