import { StyleSheet } from "react-native";
import Card from "../../../Components/Card";
import LinkRow from "../../../Components/LinkRow";
import Rows from "../../../Components/Rows";
import Text from "../../../Components/Text";
import { space } from "../../../Config/theme";

const Candidates = ({
    heading,
    hint,
    titles,
    retitle,
    onSomethingElse,
    children,
}) => (
    <Card title={heading} style={styles.card}>
        <Text variant="caption" color="muted">
            {hint}
        </Text>
        {children}
        <Rows>
            {titles.map(title => (
                <LinkRow
                    key={title}
                    title={title}
                    disabled={retitle.isSearching}
                    onPress={() => retitle.search(title)}
                />
            ))}
            {onSomethingElse && (
                <LinkRow
                    title="Something else"
                    disabled={retitle.isSearching}
                    onPress={onSomethingElse}
                />
            )}
        </Rows>
    </Card>
);

export default Candidates;

const styles = StyleSheet.create({
    card: { gap: space.xs, paddingBottom: space.sm },
});
