import { Children } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { space } from "../../Config/theme";

// Room for a five-figure amount. With larger text the fields stack.
const NARROWEST_FIELD = 120;

const FieldPair = ({ children }) => {
    const { fontScale } = useWindowDimensions();
    const half = [styles.half, { flexBasis: NARROWEST_FIELD * fontScale }];
    return (
        <View style={styles.pair}>
            {Children.toArray(children).map(field => (
                <View key={field.key} style={half}>
                    {field}
                </View>
            ))}
        </View>
    );
};

export default FieldPair;

const styles = StyleSheet.create({
    pair: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
    half: { flexGrow: 1, flexShrink: 1 },
});
