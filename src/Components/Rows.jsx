import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../Config/theme";

/** Stacks its children with a line between them. */
const Rows = ({ children }) => (
    <View>
        {Children.toArray(children).map((child, index) => (
            <View key={child.key} style={index > 0 && styles.divided}>
                {child}
            </View>
        ))}
    </View>
);

export default Rows;

const styles = StyleSheet.create({
    divided: { borderTopWidth: 1, borderTopColor: colors.divider },
});
