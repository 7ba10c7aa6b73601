import { useState } from "react";
import Sheet from "../../../Components/Sheet";
import FilterChoices from "./FilterChoices";
import ToolButton from "./ToolButton";

const FilterButton = ({ browsing: { found, filters, setFilter } }) => {
    const [isOpen, setIsOpen] = useState(false);

    return (
        <>
            <ToolButton
                icon="filter"
                label="Filter"
                onPress={() => setIsOpen(true)}
            />
            <Sheet
                visible={isOpen}
                title="Filter"
                onClose={() => setIsOpen(false)}
            >
                <FilterChoices
                    items={found}
                    filters={filters}
                    onChoose={(name, value) => {
                        setIsOpen(false);
                        setFilter(name, value);
                    }}
                />
            </Sheet>
        </>
    );
};

export default FilterButton;
