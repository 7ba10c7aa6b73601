import { Linking, StyleSheet, View } from "react-native";
import { useServices } from "../Config/contexts";
import { endpoints } from "../Config/endpoints";
import { space } from "../Config/theme";
import Text from "./Text";
import Touchable from "./Touchable";

const PAGES = { Terms: endpoints.terms, Privacy: endpoints.privacy };

const LegalLinks = ({ color = "muted" }) => {
    const { apiUrl } = useServices();
    return (
        <View style={styles.links}>
            {Object.entries(PAGES).map(([name, path]) => (
                <Touchable
                    key={name}
                    role="link"
                    style={styles.link}
                    onPress={() => Linking.openURL(apiUrl + path)}
                >
                    <Text variant="caption" color={color} style={styles.name}>
                        {name}
                    </Text>
                </Touchable>
            ))}
        </View>
    );
};

export default LegalLinks;

const styles = StyleSheet.create({
    links: { flexDirection: "row", justifyContent: "center", gap: space.lg },
    link: { alignItems: "center", justifyContent: "center" },
    name: { textDecorationLine: "underline" },
});
