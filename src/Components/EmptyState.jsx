import { StyleSheet, View } from "react-native";
import { space } from "../Config/theme";
import Heading from "./Heading";
import IconTile from "./IconTile";
import Text from "./Text";

/** Says why there is nothing to show. Its children are the buttons for what to do next. */
const EmptyState = ({ icon, tone, title, message, children }) => (
    <View style={styles.state}>
        <IconTile icon={icon} tone={tone} size={64} />
        <Heading align="center" style={styles.title}>
            {title}
        </Heading>
        {message && (
            <Text color="muted" align="center">
                {message}
            </Text>
        )}
        {children && <View style={styles.actions}>{children}</View>}
    </View>
);

export default EmptyState;

const styles = StyleSheet.create({
    state: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: space.xs,
        padding: space.lg,
    },
    title: { marginTop: space.sm },
    actions: { alignSelf: "stretch", gap: space.sm, marginTop: space.md },
});
