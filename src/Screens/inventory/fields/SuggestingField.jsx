import { usualValues } from "@tagworth/rules/itemList";
import { foldText } from "@tagworth/rules/text";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import TextField from "../../../Components/form/TextField";
import { fieldOf } from "../../../Components/form/useForm";
import Pills from "../../../Components/Pills";
import { space } from "../../../Config/theme";
import { useItems } from "../../../stores/inventory";

const MAX_SUGGESTIONS = 6;
const WORDS = {
    category: { label: "Category", placeholder: "Shoes, toys, tools" },
    source: { label: "Source", placeholder: "Where you found it" },
};

/** A text field that offers what other items have in it. */
const SuggestingField = ({ form, name }) => {
    const { label, placeholder } = WORDS[name];
    const { items } = useItems();
    const usual = useMemo(() => usualValues(items, name), [items, name]);
    const field = fieldOf(form, name);
    const suggestions = usual
        .filter(value => foldText(value).includes(foldText(field.value)))
        .slice(0, MAX_SUGGESTIONS);
    const isOffering = suggestions.length > 0 && !usual.includes(field.value);

    return (
        <View style={styles.field}>
            <TextField label={label} placeholder={placeholder} {...field} />
            {isOffering && (
                <Pills
                    label={`${label} suggestions`}
                    options={suggestions.map(value => ({
                        value,
                        label: value,
                    }))}
                    onSelect={field.onChange}
                />
            )}
        </View>
    );
};

export default SuggestingField;

const styles = StyleSheet.create({
    field: { gap: space.xs },
});
