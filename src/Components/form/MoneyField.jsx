import { CURRENCIES } from "@tagworth/rules/money";
import TextField from "./TextField";
import { MONEY, useTypedNumber } from "./useTypedNumber";

/** Its value is cents, or null when it is empty. */
const MoneyField = ({ currency, value, onChange, ...props }) => {
    const typing = useTypedNumber(MONEY, value, onChange);
    return (
        <TextField
            prefix={CURRENCIES[currency].symbol.trim()}
            {...typing}
            {...props}
        />
    );
};

export default MoneyField;
