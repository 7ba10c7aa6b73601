import { dayText } from "@tagworth/rules/dates";
import { useState } from "react";
import { useServices } from "../../Config/contexts";
import { useToday } from "../../stores/today";
import Labelled from "./Labelled";
import PickerBox from "./PickerBox";

/** A calendar date up to today. */
const DateField = ({ label, hint, error, value, style, onChange }) => {
    const { DatePicker } = useServices();
    const today = useToday();
    const [isOpen, setIsOpen] = useState(false);

    const pick = date => {
        setIsOpen(false);
        onChange(date);
    };

    return (
        <Labelled label={label} hint={hint} error={error} style={style}>
            <PickerBox
                label={label}
                text={value ? dayText(value) : null}
                placeholder="Choose a date"
                icon="calendar"
                error={error}
                isOpen={isOpen}
                onPress={() => setIsOpen(!isOpen)}
            />
            {isOpen && (
                <DatePicker
                    value={value ?? today}
                    latest={today}
                    onPick={pick}
                    onCancel={() => setIsOpen(false)}
                />
            )}
        </Labelled>
    );
};

export default DateField;
