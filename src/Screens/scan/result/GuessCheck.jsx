import { StyleSheet } from "react-native";
import Button from "../../../Components/Button";
import Card from "../../../Components/Card";
import Text from "../../../Components/Text";
import { space } from "../../../Config/theme";
import TitleRows from "./TitleRows";

/** Asks whether a best guess is right. Searching under its own title confirms it. */
const GuessCheck = ({ scan, retitle }) => (
    <Card title="Is this your item?" style={styles.card}>
        <Text variant="caption" color="muted">
            Other flavours, sizes or models can look the same. Answering is
            free.
        </Text>
        <Button
            label="Yes, that's it"
            icon="check"
            disabled={retitle.isSearching}
            style={styles.button}
            onPress={() => retitle.search(scan.title)}
        />
        {scan.candidates.length > 0 && (
            <>
                <Text variant="caption" color="muted">
                    No, it's
                </Text>
                <TitleRows titles={scan.candidates} retitle={retitle} />
            </>
        )}
    </Card>
);

export default GuessCheck;

const styles = StyleSheet.create({
    card: { gap: space.xs, paddingBottom: space.sm },
    button: { marginVertical: space.sm },
});
