import { StyleSheet, View } from "react-native";
import { cardSurface } from "./Card";
import Input from "./form/Input";
import Icon from "./Icon";
import IconButton from "./IconButton";
import { radius, space, TOUCH_TARGET } from "../Config/theme";

const SearchBox = ({ value, onChange, ...input }) => (
    <View style={styles.box}>
        <Icon name="search" size={18} color="muted" />
        <Input
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            value={value}
            onChange={onChange}
            {...input}
        />
        {value !== "" && (
            <IconButton
                icon="x"
                label="Clear search"
                color="muted"
                size={18}
                onPress={() => onChange("")}
            />
        )}
    </View>
);

export default SearchBox;

const styles = StyleSheet.create({
    box: {
        ...cardSurface,
        minHeight: TOUCH_TARGET,
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm,
        paddingLeft: space.md,
        borderRadius: radius.control,
    },
});
