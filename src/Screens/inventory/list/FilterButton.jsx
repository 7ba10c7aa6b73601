import { useState } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { cardSurface } from "../../../Components/Card";
import IconButton from "../../../Components/IconButton";
import Sheet from "../../../Components/Sheet";
import { radius } from "../../../Config/theme";
import FilterChoices from "./FilterChoices";

const FilterButton = ({ browsing: { found, filters, setFilter } }) => {
    const [isOpen, setIsOpen] = useState(false);

    return (
        <>
            <IconButton
                icon="filter"
                label="Filter"
                color="primary"
                size={20}
                style={styles.button}
                onPress={() => {
                    Keyboard.dismiss();
                    setIsOpen(true);
                }}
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

const styles = StyleSheet.create({
    button: { ...cardSurface, width: 48, borderRadius: radius.control },
});
