import OptionRow from "./OptionRow";
import Rows from "./Rows";
import Sheet from "./Sheet";

/** Picks one of the `{ value, label, detail }` options, then closes. Children go above them. */
const ChoiceSheet = ({ options, selected, onSelect, children, ...sheet }) => {
    const choose = value => {
        sheet.onClose();
        onSelect(value);
    };

    return (
        <Sheet {...sheet}>
            {children}
            <Rows>
                {options.map(({ value, label, detail }) => (
                    <OptionRow
                        key={value}
                        label={label}
                        detail={detail}
                        isChecked={value === selected}
                        onPress={() => choose(value)}
                    />
                ))}
            </Rows>
        </Sheet>
    );
};

export default ChoiceSheet;
