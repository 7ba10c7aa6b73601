import { StyleSheet } from "react-native";
import Card from "../../../Components/Card";
import LinkRow from "../../../Components/LinkRow";
import Rows from "../../../Components/Rows";
import Text from "../../../Components/Text";
import { space } from "../../../Config/theme";

/** What else a photo that got no price could show. */
const Candidates = ({ scan, search }) =>
    scan.candidates.length > 0 && (
        <Card title="Is it one of these?" style={styles.card}>
            <Text variant="caption" color="muted">
                {search.costText}
            </Text>
            <Rows>
                {scan.candidates.map(title => (
                    <LinkRow
                        key={title}
                        title={title}
                        disabled={search.isRunning}
                        onPress={() => search.byTitle(title)}
                    />
                ))}
            </Rows>
        </Card>
    );

export default Candidates;

const styles = StyleSheet.create({
    card: { gap: space.xs, paddingBottom: space.sm },
});
