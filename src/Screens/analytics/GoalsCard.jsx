import { useNavigation } from "@react-navigation/native";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import GoalHistory from "../../Components/GoalHistory";
import Text from "../../Components/Text";

/** How each month of a period did against its goals. Goals can be set while it `isRunning`. */
const GoalsCard = ({ results, currency, isRunning }) => {
    const navigation = useNavigation();
    const hasNone = results.length === 0;

    return (
        <Card title="Goal progress">
            <GoalHistory results={results} count={1} currency={currency} />
            {hasNone && (
                <Text color="muted">No goals were set for this period.</Text>
            )}
            {hasNone && isRunning && (
                <Button
                    label="Set this month's goals"
                    variant="outline"
                    onPress={() => navigation.navigate("Goals")}
                />
            )}
        </Card>
    );
};

export default GoalsCard;
