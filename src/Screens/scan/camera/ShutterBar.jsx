import { StyleSheet, View } from "react-native";
import Icon from "../../../Components/Icon";
import Text from "../../../Components/Text";
import Touchable from "../../../Components/Touchable";
import { colors, radius } from "../../../Config/theme";

export const SideButton = ({ icon, label, ...props }) => (
    <Touchable style={styles.side} {...props}>
        <Icon name={icon} size={24} color="inverse" />
        <Text variant="caption" color="inverse">
            {label}
        </Text>
    </Touchable>
);

/** The gallery and the shutter. `children` is a SideButton for the far side. */
const ShutterBar = ({ canShoot, canPick, onShoot, onPickPhoto, children }) => (
    <View style={styles.bar}>
        <SideButton
            icon="image"
            label="Gallery"
            disabled={!canPick}
            onPress={onPickPhoto}
        />
        <Touchable
            aria-label="Take photo"
            disabled={!canShoot}
            style={styles.ring}
            onPress={onShoot}
        >
            <View style={styles.shutter} />
        </Touchable>
        {children ?? <View style={styles.side} />}
    </View>
);

export default ShutterBar;

const styles = StyleSheet.create({
    bar: { flexDirection: "row", alignItems: "center" },
    side: { flex: 1, alignItems: "center", justifyContent: "center" },
    ring: {
        width: 80,
        height: 80,
        padding: 4,
        borderWidth: 4,
        borderColor: colors.inverse,
        borderRadius: radius.pill,
    },
    shutter: {
        flex: 1,
        borderRadius: radius.pill,
        backgroundColor: colors.inverse,
    },
});
