import { StyleSheet, View } from "react-native";
import { cardSurface } from "../../../Components/Card";
import Input from "../../../Components/form/Input";
import Icon from "../../../Components/Icon";
import IconButton from "../../../Components/IconButton";
import { radius, space } from "../../../Config/theme";

const SearchBox = ({ value, onChange }) => (
    <View style={styles.box}>
        <Icon name="search" size={18} color="muted" />
        <Input
            label="Search inventory"
            placeholder="Search title, source or notes"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            value={value}
            onChange={onChange}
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
        minHeight: 48,
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm,
        paddingLeft: space.md,
        borderRadius: radius.control,
    },
});
