import { StyleSheet, View } from "react-native";
import { space } from "../Config/theme";
import Spinner from "./Spinner";

const Loading = () => (
    <View style={styles.loading}>
        <Spinner label="Loading" />
    </View>
);

export default Loading;

const styles = StyleSheet.create({
    loading: { flexGrow: 1, justifyContent: "center", padding: space.xl },
});
