import { StyleSheet, View } from "react-native";
import IconTile from "../../Components/IconTile";
import Text from "../../Components/Text";
import { space } from "../../Config/theme";

const FileHeading = ({ icon, title, detail }) => (
    <View style={styles.heading}>
        <IconTile icon={icon} />
        <View style={styles.words}>
            <Text variant="heading" role="heading" aria-level={2}>
                {title}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={2}>
                {detail}
            </Text>
        </View>
    </View>
);

export default FileHeading;

const styles = StyleSheet.create({
    heading: { flexDirection: "row", alignItems: "center", gap: space.md },
    words: { flex: 1 },
});
