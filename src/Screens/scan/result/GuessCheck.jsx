import { StyleSheet } from "react-native";
import Button from "../../../Components/Button";
import Text from "../../../Components/Text";
import { space } from "../../../Config/theme";
import Candidates from "./Candidates";
import RetitleNotice from "./RetitleNotice";

/** Asks whether a best guess is right. Searching under its own title confirms it. */
const GuessCheck = ({ scan, retitle, onEditTitle }) => (
    <Candidates
        heading="Is this your item?"
        hint="Other flavours, sizes or models can look the same. Answering is free."
        titles={scan.candidates}
        retitle={retitle}
        onSomethingElse={onEditTitle}
    >
        <Button
            label="Yes, that's it"
            icon="check"
            disabled={retitle.isSearching}
            style={styles.button}
            onPress={() => retitle.search(scan.title)}
        />
        <RetitleNotice retitle={retitle} />
        <Text variant="caption" color="muted">
            No, it's
        </Text>
    </Candidates>
);

export default GuessCheck;

const styles = StyleSheet.create({
    button: { marginVertical: space.sm },
});
