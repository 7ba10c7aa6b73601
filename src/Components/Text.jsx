import { Text as NativeText } from "react-native";
import { colors, textStyles } from "../Config/theme";

// Large type is legible already, and at full scale one amount would outgrow a small phone.
const MAX_SCALE = { display: 1.2, headline: 1.3, title: 1.5 };

/** `variant` names a text style and `color` a colour, both from the theme. */
const Text = ({ variant = "body", color = "ink", align, style, ...props }) => (
    <NativeText
        maxFontSizeMultiplier={MAX_SCALE[variant] ?? 2}
        style={[
            textStyles[variant],
            { color: colors[color], textAlign: align },
            style,
        ]}
        {...props}
    />
);

export default Text;
