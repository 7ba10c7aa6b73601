import { usualValues } from "@tagworth/rules/itemList";
import { foldText } from "@tagworth/rules/text";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import TextField from "./TextField";
import { fieldOf } from "./useForm";
import Pills from "../Pills";
import { space } from "../../Config/theme";
import { useItems } from "../../stores/inventory";

const MAX_SUGGESTIONS = 6;
const WORDS = {
    category: { label: "Category", placeholder: "Shoes, toys, tools" },
    source: { label: "Source", placeholder: "Where you found it" },
    bin: {
        label: "Bin",
        placeholder: "A box or shelf, such as A1",
        autoCorrect: false,
    },
};

/** A text field that offers what other items have in it. */
const SuggestingField = ({ form, name, ...input }) => {
    const { label } = WORDS[name];
    const { items } = useItems();
    const usual = useMemo(() => usualValues(items, name), [items, name]);
    const field = fieldOf(form, name);
    const suggestions = usual
        .filter(value => foldText(value).includes(foldText(field.value)))
        .slice(0, MAX_SUGGESTIONS);
    const isOffering = suggestions.length > 0 && !usual.includes(field.value);

    return (
        <View style={styles.field}>
            <TextField {...WORDS[name]} {...input} {...field} />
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
