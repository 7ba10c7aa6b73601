import { useFormik } from "formik";

/**
 * A formik form checked by a schema from `rules/`. `onSubmit` gets the values as the schema reads
 * them. If it throws, the message goes beside the field that it names, or into `status`.
 */
export function useForm({
    initialValues,
    schema,
    onSubmit,
    enableReinitialize = true,
}) {
    return useFormik({
        initialValues,
        enableReinitialize,
        validationSchema: schema,
        async onSubmit(values, form) {
            form.setStatus(undefined);
            try {
                await onSubmit(schema.cast(values), form);
            } catch (error) {
                const field = error.path ?? error.body?.field;
                if (field in values) form.setFieldError(field, error.message);
                else form.setStatus(error.message);
            }
        },
    });
}

/** The props that tie a field to a form: `<TextField label="Title" {...fieldOf(form, "title")} />`. */
export function fieldOf(form, name) {
    return {
        value: form.values[name],
        error: form.touched[name] ? form.errors[name] : undefined,
        onChange: value => form.setFieldValue(name, value),
        // A field that was only passed through is not scolded until the form is sent.
        onBlur: () =>
            form.values[name] !== form.initialValues[name] &&
            form.setFieldTouched(name),
    };
}
