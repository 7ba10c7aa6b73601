import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { pickedDate, pickerProps } from "./pickerDates";

/** The system's dialog, opened once: the library's component would reset it at every render. */
const DatePicker = ({ value, latest, onPick, onCancel }) => {
    const pick = useEffectEvent(instant => onPick(pickedDate(instant)));
    const cancel = useEffectEvent(onCancel);

    useEffect(() => {
        DateTimePickerAndroid.open({
            ...pickerProps(value, latest),
            onValueChange: (_, instant) => pick(instant),
            onDismiss: () => cancel(),
        });
        return () => {
            DateTimePickerAndroid.dismiss("date");
        };
    }, [value, latest]);

    return null;
};

export default DatePicker;
