import { titleSchema } from "@tagworth/rules/scans";
import { useRef } from "react";
import TextField from "../../Components/form/TextField";
import { fieldOf, useForm } from "../../Components/form/useForm";
import FormSheet from "../../Components/FormSheet";

/** `onSearch` is called once the sheet has gone, since a search may replace the screen under it. */
const TitleSheet = ({
    visible,
    startingTitle,
    schema = titleSchema,
    hint,
    onSearch,
    onClose,
}) => {
    const submitted = useRef(null);
    const form = useForm({
        initialValues: { title: startingTitle },
        schema,
        onSubmit({ title }) {
            submitted.current = title;
            onClose();
        },
    });

    const searchIfSubmitted = () => {
        if (submitted.current) onSearch(submitted.current);
        submitted.current = null;
    };

    return (
        <FormSheet
            visible={visible}
            title="What is it?"
            submitLabel="Search"
            form={form}
            onClose={onClose}
            onHidden={searchIfSubmitted}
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
