import { StyleSheet } from "react-native";
import { radius, space } from "../Config/theme";
import Gradient from "./Gradient";

/** The one blue card at the top of a screen. */
const GradientCard = ({ style, children }) => (
    <Gradient style={[styles.card, style]}>{children}</Gradient>
);

export default GradientCard;

const styles = StyleSheet.create({
    card: { gap: space.xs, padding: space.lg, borderRadius: radius.card },
});
