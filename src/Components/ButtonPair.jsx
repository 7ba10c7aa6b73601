import { StyleSheet, View } from "react-native";
import { space } from "../Config/theme";
import Button from "./Button";

/** A footer's two buttons, each given as the props of a Button. */
const ButtonPair = ({ lesser, main }) => (
    <View style={styles.pair}>
        <Button variant="outline" style={styles.button} {...lesser} />
        <Button style={styles.button} {...main} />
    </View>
);

export default ButtonPair;

const styles = StyleSheet.create({
    pair: { flexDirection: "row", gap: space.md },
    button: { flex: 1, paddingHorizontal: space.sm },
});
