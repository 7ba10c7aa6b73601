import TextField from "./TextField";
import { DECIMAL, useTypedNumber } from "./useTypedNumber";

/** Its value is a number, or null when it is empty. */
const NumberField = ({ value, onChange, ...props }) => {
    const typing = useTypedNumber(DECIMAL, value, onChange);
    return <TextField {...typing} {...props} />;
};

export default NumberField;
