import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { colors } from "../Config/theme";

/** A view on the brand's blue gradient. */
const Gradient = ({ style, children }) => {
    const id = useId();
    return (
        <View style={[styles.panel, style]}>
            <View style={StyleSheet.absoluteFill} aria-hidden>
                <Svg
                    width="100%"
                    height="100%"
                    viewBox="0 0 1 1"
                    preserveAspectRatio="none"
                >
                    <Defs>
                        <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
                            <Stop offset="0" stopColor={colors.primaryLight} />
                            <Stop offset="1" stopColor={colors.primaryDark} />
                        </LinearGradient>
                    </Defs>
                    <Rect width="1" height="1" fill={`url(#${id})`} />
                </Svg>
            </View>
            {children}
        </View>
    );
};

export default Gradient;

const styles = StyleSheet.create({
    panel: { overflow: "hidden", backgroundColor: colors.primary },
});
