const STYLE = { font: "16px Poppins-Regular", padding: 12 };

/** A browser reports a year from its first typed digit, so only a plausible date counts. */
const DatePicker = ({ value, latest, onPick }) => (
    <input
        type="date"
        aria-label="Date"
        autoFocus
        required
        defaultValue={value}
        min="1950-01-01"
        max={latest}
        style={STYLE}
        onChange={({ target }) => target.validity.valid && onPick(target.value)}
    />
);

export default DatePicker;
