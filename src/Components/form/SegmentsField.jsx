import { StyleSheet } from "react-native";
import Segments from "../Segments";
import Labelled from "./Labelled";

const SegmentsField = ({ label, hint, error, options, value, onChange }) => (
    <Labelled label={label} hint={hint} error={error}>
        <Segments
            label={label}
            options={options}
            selected={value}
            style={styles.segments}
            onSelect={onChange}
        />
    </Labelled>
);

export default SegmentsField;

const styles = StyleSheet.create({
    // As tall as the field beside it.
    segments: { minHeight: 52, alignContent: "stretch" },
});
