import { Linking, ScrollView, StyleSheet } from "react-native";
import Button from "../../../Components/Button";
import Heading from "../../../Components/Heading";
import Icon from "../../../Components/Icon";
import Text from "../../../Components/Text";
import { space } from "../../../Config/theme";

const WORDS = {
    denied: {
        title: "Camera access is off",
        message:
            "Tagworth needs the camera to photograph an item and tell you what it sells for.",
    },
    missing: {
        title: "No camera found",
        message: "You can still scan a saved photo or type what the item is.",
    },
};

const NoCamera = ({ status, canPick, onPickPhoto }) => (
    <ScrollView contentContainerStyle={styles.content}>
        <Icon name="camera-off" size={32} color="inverse" style={styles.icon} />
        <Heading color="inverse" align="center">
            {WORDS[status].title}
        </Heading>
        <Text color="nightMuted" align="center">
            {WORDS[status].message}
        </Text>
        {status === "denied" && (
            <Button
                label="Open Settings"
                onPress={() => Linking.openSettings()}
            />
        )}
        <Button
            label="Pick from gallery"
            variant="outline"
            disabled={!canPick}
            onPress={onPickPhoto}
        />
    </ScrollView>
);

export default NoCamera;

const styles = StyleSheet.create({
    content: {
        flexGrow: 1,
        justifyContent: "center",
        gap: space.md,
        padding: space.lg,
    },
    icon: { alignSelf: "center" },
});
