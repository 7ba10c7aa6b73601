import { useState } from "react";
import Button from "./Button";
import FormProblem from "./form/FormProblem";
import Notice from "./Notice";
import Sheet from "./Sheet";

/** A short form in a sheet. It shows a failed save, and asks before it drops what was typed. */
const FormSheet = ({
    visible,
    form,
    submitLabel,
    onClose,
    onHidden,
    children,
    ...sheet
}) => {
    const [isAsking, setIsAsking] = useState(false);

    // The second tap of a double tap can land while the sheet slides away.
    const submit = () => {
        if (visible) form.submitForm();
    };

    const reset = () => {
        setIsAsking(false);
        form.resetForm();
        onHidden?.();
    };

    const footer = isAsking ? (
        <>
            <Notice tone="caution" message="Discard what you typed?" />
            <Button
                label="Keep editing"
                variant="outline"
                onPress={() => setIsAsking(false)}
            />
            <Button
                label="Discard changes"
                variant="dangerLink"
                onPress={onClose}
            />
        </>
    ) : (
        <>
            <FormProblem form={form} />
            <Button
                label={submitLabel}
                busy={form.isSubmitting}
                onPress={submit}
            />
        </>
    );

    return (
        <Sheet
            {...sheet}
            visible={visible}
            footer={footer}
            onClose={form.dirty ? () => setIsAsking(true) : onClose}
            onHidden={reset}
        >
            {children}
        </Sheet>
    );
};

export default FormSheet;
