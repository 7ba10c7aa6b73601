import { StyleSheet, View } from "react-native";
import { space } from "../Config/theme";
import Card from "./Card";
import Rows from "./Rows";
import Text from "./Text";

/** A titled card of rows, as in Settings. */
const Group = ({ title, children }) => (
    <View style={styles.group}>
        <Text
            variant="strong"
            color="muted"
            role="heading"
            aria-level={2}
            style={styles.title}
        >
            {title}
        </Text>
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
