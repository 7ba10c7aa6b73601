// The system's pickers deal in instants on the phone's clock, and the app in calendar dates.
import moment from "moment";

export const pickerProps = (date, latest) => ({
    mode: "date",
    value: moment(date).toDate(),
    maximumDate: moment(latest).endOf("day").toDate(),
});

export const pickedDate = instant => moment(instant).format("YYYY-MM-DD");
