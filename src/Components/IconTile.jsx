import { StyleSheet, View } from "react-native";
import { radius, tones } from "../Config/theme";
import Icon from "./Icon";

const IconTile = ({ icon, tone = "info", size = 44 }) => (
    <View
        style={[
            styles.tile,
            { width: size, height: size, backgroundColor: tones[tone].tint },
        ]}
    >
        <Icon
            name={icon}
            size={size * 0.45}
            style={{ color: tones[tone].ink }}
        />
    </View>
);

export default IconTile;

const styles = StyleSheet.create({
    tile: {
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.control,
    },
});
