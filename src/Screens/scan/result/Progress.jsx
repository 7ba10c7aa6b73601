import { StyleSheet, View } from "react-native";
import Photo from "../../../Components/Photo";
import Spinner from "../../../Components/Spinner";
import Text from "../../../Components/Text";
import { space } from "../../../Config/theme";

const Progress = ({ scan }) => (
    <View style={styles.progress}>
        {scan.photoIds.length > 0 && (
            <Photo photoId={scan.photoIds[0]} size={160} />
        )}
        <Spinner label="Scanning" />
        <Text variant="heading" align="center">
            {scan.title
                ? `Looking up sales of ${scan.title}`
                : "Identifying your item"}
        </Text>
        <Text color="muted" align="center">
            You can go back. The result will show on Home.
        </Text>
    </View>
);

export default Progress;

const styles = StyleSheet.create({
    progress: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: space.lg,
    },
});
