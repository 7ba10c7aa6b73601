import { useState } from "react";
import ChoiceSheet from "../ChoiceSheet";
import Labelled from "./Labelled";
import PickerBox from "./PickerBox";

/** One of the `{ value, label, detail }` options, chosen in a sheet. */
const ChoiceField = ({
    label,
    hint,
    error,
    options,
    value,

    onChange,
}) => {
    const [isOpen, setIsOpen] = useState(false);
    const chosen = options.find(option => option.value === value);

    return (
        <Labelled label={label} hint={hint} error={error}>
            <PickerBox
                label={label}
                text={chosen?.label}
                placeholder="Choose"
                icon="chevron-down"
                error={error}
                isOpen={isOpen}
                onPress={() => setIsOpen(true)}
            />
            <ChoiceSheet
                visible={isOpen}
                title={label}
                options={options}
                selected={value}
                onSelect={onChange}
                onClose={() => setIsOpen(false)}
            />
        </Labelled>
    );
};

export default ChoiceField;
