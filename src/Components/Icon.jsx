import { Feather } from "@react-native-vector-icons/feather/static";
import { colors } from "../Config/theme";

/** Icons only decorate: the control around one carries the label. */
const Icon = ({ name, size = 20, color = "ink", style }) => (
    <Feather
        name={name}
        size={size}
        color={colors[color]}
        style={style}
        aria-hidden
    />
);

export default Icon;
