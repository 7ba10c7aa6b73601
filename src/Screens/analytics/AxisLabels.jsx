import { View } from "react-native";
import Text from "../../Components/Text";
import { AXIS_TEXT_SCALE } from "./chartScale";

const AxisLabels = ({ labels, style }) => (
    <View aria-hidden style={style}>
        {labels.map((label, place) => (
            <Text
                key={place}
                variant="caption"
                color="muted"
                maxFontSizeMultiplier={AXIS_TEXT_SCALE}
            >
                {label}
            </Text>
        ))}
    </View>
);

export default AxisLabels;
