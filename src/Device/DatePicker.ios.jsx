import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { StyleSheet } from "react-native";
import Button from "../Components/Button";
import Sheet from "../Components/Sheet";
import { colors } from "../Config/theme";
import { pickedDate, pickerProps } from "./pickerDates";

/**
 * The system's calendar in a sheet. It needs a Done button: the calendar reports every turn of its
 * month wheel as a choice, and says nothing when the marked day is tapped.
 */
const DatePicker = ({ value, latest, onPick, onCancel }) => {
    const [date, setDate] = useState(value);
    const [answer, setAnswer] = useState(null);

    return (
        <Sheet
            visible={answer === null}
            title="Choose a date"
            footer={<Button label="Done" onPress={() => setAnswer("done")} />}
            onClose={() => setAnswer("cancel")}
            onHidden={answer === "done" ? () => onPick(date) : onCancel}
        >
            <DateTimePicker
                {...pickerProps(date, latest)}
                display="inline"
                accentColor={colors.primary}
                style={styles.calendar}
                onValueChange={(_, instant) => setDate(pickedDate(instant))}
            />
        </Sheet>
    );
};

export default DatePicker;

const styles = StyleSheet.create({
    calendar: { alignSelf: "center" },
});
