import { passkeyNameSchema } from "@tagworth/rules/passkeys";
import { useRenamePasskey } from "../../Api/passkeys";
import Button from "../../Components/Button";
import TextField from "../../Components/form/TextField";
import { fieldOf, useForm } from "../../Components/form/useForm";
import FormSheet from "../../Components/FormSheet";
import { useCloseThen } from "../../Components/useCloseThen";

const PasskeySheet = ({ passkey, visible, onRemove, onClose }) => {
    const rename = useRenamePasskey();
    const { closeThen, onHidden } = useCloseThen(onClose);
    const form = useForm({
        initialValues: { name: passkey.name },
        schema: passkeyNameSchema,
        async onSubmit({ name }) {
            await rename.mutateAsync({ id: passkey.id, name });
            onClose();
        },
    });

    return (
        <FormSheet
            visible={visible}
            title="Edit passkey"
            submitLabel="Save name"
            form={form}
            onClose={onClose}
            onHidden={onHidden}
        >
            <TextField
                label="Name"
                hint="The phone or password manager that holds it"
                enterKeyHint="done"
                onSubmitEditing={form.submitForm}
                {...fieldOf(form, "name")}
            />
            <Button
                label="Remove this passkey"
                variant="dangerLink"
                onPress={() => closeThen(onRemove)}
            />
        </FormSheet>
    );
};

export default PasskeySheet;
