import { removalFormSchema } from "@tagworth/rules/itemForms";
import { useForm } from "../../../Components/form/useForm";
import FormSheet from "../../../Components/FormSheet";
import { useToday } from "../../../stores/today";
import RemovalFields from "../fields/RemovalFields";

const RemovalSheet = ({ item, visible, onSave, onClose }) => {
    const today = useToday();
    const form = useForm({
        initialValues: { removalReason: "donated", removedDate: today },
        schema: removalFormSchema(item),
        enableReinitialize: !visible,
        onSubmit: onSave,
    });

    return (
        <FormSheet
            visible={visible}
            title="Remove from stock"
            form={form}
            submitLabel="Remove item"
            onClose={onClose}
        >
            <RemovalFields form={form} label="The item was" />
        </FormSheet>
    );
};

export default RemovalSheet;
