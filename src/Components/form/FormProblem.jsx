import Notice from "../Notice";

/** Says beside the Save button why a save failed, since the field may be scrolled out of sight. */
const FormProblem = ({ form }) => {
    const hasBadField = form.submitCount > 0 && !form.isValid;
    const message = hasBadField
        ? "Not saved. Check the fields marked in red."
        : form.status;
    return message ? <Notice tone="loss" message={message} /> : null;
};

export default FormProblem;
