import { titleSchema } from "@tagworth/rules/scans";
import TextField from "../../Components/form/TextField";
import { fieldOf, useForm } from "../../Components/form/useForm";
import FormSheet from "../../Components/FormSheet";
import { useCloseThen } from "../../Components/useCloseThen";

/** `onSearch` is called once the sheet has gone, since a search may replace the screen under it. */
const TitleSheet = ({
    visible,
    startingTitle,
    schema = titleSchema,
    hint,
    onSearch,
    onClose,
}) => {
    const { closeThen, onHidden } = useCloseThen(onClose);
    const form = useForm({
        initialValues: { title: startingTitle },
        schema,
        onSubmit: ({ title }) => closeThen(() => onSearch(title)),
    });

    return (
        <FormSheet
            visible={visible}
            title="What is it?"
            submitLabel="Search"
            form={form}
            onClose={onClose}
            onHidden={onHidden}
        >
            <TextField
                label="Title"
                placeholder="Canon AE-1 camera"
                hint={hint}
                autoFocus
                autoCorrect={false}
                enterKeyHint="search"
                onSubmitEditing={form.submitForm}
                {...fieldOf(form, "title")}
            />
        </FormSheet>
    );
};

export default TitleSheet;
