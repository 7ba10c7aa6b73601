import Notice from "../Notice";

/** Says beside the Save button why a save failed, since the field may be scrolled out of sight. */
const FormProblem = ({ form }) => {
    const hasSeveralFields = Object.keys(form.values).length > 1;
    // The field announces its own error, which a second alert would talk over.
    if (hasSeveralFields && form.submitCount > 0 && !form.isValid)
        return (
            <Notice
                tone="caution"
                message="Not saved. See the fields in red."
            />
        );
    return form.status ? <Notice tone="loss" message={form.status} /> : null;
};

export default FormProblem;
