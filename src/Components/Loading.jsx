import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, space } from "../Config/theme";

const Loading = () => (
    <View style={styles.loading}>
        <ActivityIndicator
            size="large"
            color={colors.primary}
            aria-label="Loading"
        />
    </View>
);

export default Loading;

const styles = StyleSheet.create({
    loading: { flexGrow: 1, justifyContent: "center", padding: space.xl },
});
