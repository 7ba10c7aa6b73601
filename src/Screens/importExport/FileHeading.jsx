import { StyleSheet, View } from "react-native";
import Heading from "../../Components/Heading";
import IconTile from "../../Components/IconTile";
import Text from "../../Components/Text";
import { space } from "../../Config/theme";

const FileHeading = ({ icon, title, detail }) => (
    <View style={styles.heading}>
        <IconTile icon={icon} />
        <View style={styles.words}>
            <Heading>{title}</Heading>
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
