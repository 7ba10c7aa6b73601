import { ActivityIndicator, View } from "react-native";
import { colors } from "../Config/theme";

// The view carries the label, since on a phone ActivityIndicator drops `aria-label`.
const Spinner = ({ label, size = "large" }) => (
    <View accessible role="progressbar" aria-label={label}>
        <ActivityIndicator aria-hidden size={size} color={colors.primary} />
    </View>
);

export default Spinner;
