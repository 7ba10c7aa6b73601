import { useWindowDimensions } from "react-native";
import Pills from "../../Components/Pills";

// On a narrower screen, the last pill's full name runs off the edge.
const FULL_NAMES_WIDTH = 360;

const PeriodPills = ({ selected, onSelect }) => {
    const { width } = useWindowDimensions();
    const options = [
        { value: "month", label: "Month" },
        { value: "quarter", label: "Quarter" },
        { value: "year", label: "Year" },
        { value: "all", label: width < FULL_NAMES_WIDTH ? "All" : "All time" },
    ];
    return (
        <Pills
            label="Period"
            options={options}
            selected={selected}
            onSelect={onSelect}
        />
    );
};

export default PeriodPills;
