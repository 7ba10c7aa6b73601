import { changedEntries, pick } from "@tagworth/rules/lists";
import { platformSchema } from "@tagworth/rules/platforms";
import { StyleSheet, View } from "react-native";
import Button from "../../Components/Button";
import FieldPair from "../../Components/form/FieldPair";
import MoneyField from "../../Components/form/MoneyField";
import NumberField from "../../Components/form/NumberField";
import TextField from "../../Components/form/TextField";
import { fieldOf, useForm } from "../../Components/form/useForm";
import FormSheet from "../../Components/FormSheet";
import { space } from "../../Config/theme";
import { useAccount, useChangeSettings } from "../../stores/account";
import { usePlatformActions } from "../../stores/platforms";

/** Edits a platform, or adds one when `platform` has no id. */
const PlatformSheet = ({ platform, visible, onClose }) => {
    const { currency, defaultPlatformId } = useAccount();
    const { addPlatform, changePlatform } = usePlatformActions();
    const changeSettings = useChangeSettings();
    const { id, archived } = platform;

    const form = useForm({
        initialValues: pick(platform, Object.keys(platformSchema.fields)),
        schema: platformSchema,
        async onSubmit(values) {
            if (id) await changePlatform(id, changedEntries(platform, values));
            else await addPlatform(values);
            onClose();
        },
    });

    const closeAfter = saving =>
        saving.then(onClose, error => form.setStatus(error.message));

    return (
        <FormSheet
            visible={visible}
            title={id ? "Edit platform" : "Add a platform"}
            submitLabel="Save platform"
            form={form}
            onClose={onClose}
        >
            <TextField label="Name" {...fieldOf(form, "name")} />
            <FieldPair>
                <NumberField
                    label="Fee"
                    suffix="%"
                    selectTextOnFocus
                    {...fieldOf(form, "feePct")}
                />
                <MoneyField
                    label="Fee per order"
                    currency={currency}
                    selectTextOnFocus
                    {...fieldOf(form, "feeFixed")}
                />
            </FieldPair>
            <FieldPair>
                <MoneyField
                    label="Minimum fee"
                    currency={currency}
                    selectTextOnFocus
                    {...fieldOf(form, "feeMinimum")}
                />
                <MoneyField
                    label="Shipping cost"
                    currency={currency}
                    selectTextOnFocus
                    {...fieldOf(form, "shippingDefault")}
                />
            </FieldPair>
            {id && (
                <View style={styles.actions}>
                    {!archived && id !== defaultPlatformId && (
                        <Button
                            label="Make default"
                            variant="link"
                            disabled={form.dirty}
                            style={styles.action}
                            onPress={() =>
                                closeAfter(
                                    changeSettings({ defaultPlatformId: id }),
                                )
                            }
                        />
                    )}
                    <Button
                        label={archived ? "Restore" : "Archive"}
                        variant="link"
                        disabled={form.dirty}
                        style={styles.action}
                        onPress={() =>
                            closeAfter(
                                changePlatform(id, { archived: !archived }),
                            )
                        }
                    />
                </View>
            )}
        </FormSheet>
    );
};

export default PlatformSheet;

const styles = StyleSheet.create({
    actions: { flexDirection: "row", gap: space.md },
    action: { flex: 1 },
});
