import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Icon from "../../../Components/Icon";
import Text from "../../../Components/Text";
import Touchable from "../../../Components/Touchable";
import { colors, radius } from "../../../Config/theme";
import TitleSheet from "../TitleSheet";

const SideButton = ({ icon, label, ...props }) => (
    <Touchable style={styles.side} {...props}>
        <Icon name={icon} size={24} color="inverse" />
        <Text variant="caption" color="inverse">
            {label}
        </Text>
    </Touchable>
);

/** The three ways to start a scan: the gallery, the shutter and a typed title. */
const ShutterBar = ({
    canShoot,
    canPick,
    canType,
    onShoot,
    onPickPhoto,
    onTitle,
}) => {
    const [title, setTitle] = useState("");
    const [isTyping, setIsTyping] = useState(false);

    const search = typed => {
        setTitle(typed);
        onTitle(typed);
    };

    return (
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
            <SideButton
                icon="type"
                label="Type it"
                disabled={!canType}
                onPress={() => setIsTyping(true)}
            />
            <TitleSheet
                visible={isTyping}
                startingTitle={title}
                hint="Brand and model find the best matches."
                onSearch={search}
                onClose={() => setIsTyping(false)}
            />
        </View>
    );
};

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
