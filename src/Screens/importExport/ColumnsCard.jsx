import { SHEET_FIELDS, withColumnField } from "@tagworth/rules/importExport";
import { useState } from "react";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import ChoiceField from "../../Components/form/ChoiceField";
import Text from "../../Components/Text";

const OPTIONS = [
    { value: null, label: "Don't import" },
    ...Object.entries(SHEET_FIELDS).map(([value, label]) => ({ value, label })),
];

/** What each column of a home-made sheet holds: our guess, until the user has `chosen`. */
const ColumnsCard = ({ columns, chosen, onChange }) => {
    const fields = chosen ?? columns.map(column => column.field);
    const [isOpen, setIsOpen] = useState(!fields.includes("title"));
    const toggle = (
        <Button
            label={isOpen ? "Hide" : "Check"}
            variant="link"
            aria-expanded={isOpen}
            onPress={() => setIsOpen(!isOpen)}
        />
    );
    const leftOut = columns.filter(
        ({ heading }, index) => heading && !fields[index],
    );

    return (
        <Card title="Columns" aside={toggle}>
            <Text color="muted">
                See what each column is taken to hold, and correct it.
                {leftOut.length > 0 &&
                    `\nNot imported: ${leftOut.map(column => column.heading).join(", ")}.`}
            </Text>
            {isOpen &&
                columns.map(({ heading, example }, index) =>
                    heading || example ? (
                        <ChoiceField
                            key={index}
                            label={heading || `Column ${index + 1}`}
                            hint={
                                example ? `For example: ${example}` : undefined
                            }
                            options={OPTIONS}
                            value={fields[index]}
                            onChange={field =>
                                onChange(withColumnField(fields, index, field))
                            }
                        />
                    ) : null,
                )}
        </Card>
    );
};

export default ColumnsCard;
