import { platformSchema } from "@tagworth/rules/platforms";
import { StyleSheet, View } from "react-native";
import { useAccount, useUpdateAccount } from "../../Api/account";
import { useSavePlatform } from "../../Api/platforms";
import Button from "../../Components/Button";
import FieldPair from "../../Components/form/FieldPair";
import MoneyField from "../../Components/form/MoneyField";
import NumberField from "../../Components/form/NumberField";
import TextField from "../../Components/form/TextField";
import { fieldOf, useForm } from "../../Components/form/useForm";
import FormSheet from "../../Components/FormSheet";
import { space } from "../../Config/theme";

/** Edits a platform, or adds one when `platform` has no id. */
const PlatformSheet = ({ platform, visible, onClose }) => {
    const { currency, defaultPlatformId } = useAccount();
    const save = useSavePlatform();
    const updateAccount = useUpdateAccount();
    const { id, archived } = platform;

    const form = useForm({
        initialValues: platform,
        schema: platformSchema,
        async onSubmit(values) {
            await save.mutateAsync(values);
            onClose();
        },
    });

    const closing = {
        onSuccess: onClose,
        onError: error => form.setStatus(error.message),
    };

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
                                updateAccount.mutate(
                                    { defaultPlatformId: id },
                                    closing,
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
                            save.mutate({ id, archived: !archived }, closing)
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
