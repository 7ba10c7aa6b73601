import { StyleSheet, View } from "react-native";
import { space } from "../Config/theme";
import Card from "./Card";
import Heading from "./Heading";
import Rows from "./Rows";

/** A titled card of rows, as in Settings. */
const Group = ({ title, children }) => (
    <View style={styles.group}>
        <Heading variant="strong" color="muted" style={styles.title}>
            {title}
        </Heading>
        <Card style={styles.card}>
            <Rows>{children}</Rows>
        </Card>
    </View>
);

export default Group;

const styles = StyleSheet.create({
    group: { gap: space.xs, marginBottom: space.xs },
    title: { marginLeft: space.xs },
    card: { paddingVertical: space.xs },
});
