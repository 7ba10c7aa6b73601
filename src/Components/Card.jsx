import { StyleSheet, View } from "react-native";
import { colors, lift, radius, space } from "../Config/theme";
import Heading from "./Heading";

/** `aside` sits at the far end of the title's line. */
const Card = ({ title, aside, style, children }) => (
    <View style={[styles.card, style]}>
        {title && (
            <View style={styles.titleLine}>
                <Heading style={styles.title}>{title}</Heading>
                {aside && <View style={styles.aside}>{aside}</View>}
            </View>
        )}
        {children}
    </View>
);

export default Card;

/** The card's look, for rows and tiles that are tappable as a whole. */
export const cardSurface = {
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    boxShadow: lift.card,
};

const styles = StyleSheet.create({
    card: { ...cardSurface, padding: space.lg, gap: space.md },
    titleLine: { flexDirection: "row", alignItems: "center", gap: space.sm },
    title: { flex: 1 },
    // A button's tall target must not make the line taller than its title.
    aside: { marginVertical: -space.md },
});
