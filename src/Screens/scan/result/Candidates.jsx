import { StyleSheet } from "react-native";
import Card from "../../../Components/Card";
import Text from "../../../Components/Text";
import { space } from "../../../Config/theme";
import TitleRows from "./TitleRows";

const Candidates = ({ heading, hint, titles, retitle }) => (
    <Card title={heading} style={styles.card}>
        <Text variant="caption" color="muted">
            {hint}
        </Text>
        <TitleRows titles={titles} retitle={retitle} />
    </Card>
);

export default Candidates;

const styles = StyleSheet.create({
    card: { gap: space.xs, paddingBottom: space.sm },
});
