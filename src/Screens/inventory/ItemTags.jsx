import { STATUS_NAMES } from "@tagworth/rules/itemStatus";
import { StyleSheet, View } from "react-native";
import Tag from "../../Components/Tag";
import { space } from "../../Config/theme";

const TONES = {
    sourced: "neutral",
    listed: "info",
    sold: "gain",
    unsold: "caution",
};

const ItemTags = ({ status, isWaiting }) => (
    <View style={styles.tags}>
        <Tag label={STATUS_NAMES[status]} tone={TONES[status]} />
        {isWaiting && (
            <Tag label="To sync" icon="upload-cloud" tone="caution" />
        )}
    </View>
);

export default ItemTags;

const styles = StyleSheet.create({
    tags: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
});
