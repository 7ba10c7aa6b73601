import { targetsText } from "@tagworth/rules/goalText";
import { monthName } from "@tagworth/rules/periods";
import { useSaveGoal } from "../../Api/goals";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import EmptyState from "../../Components/EmptyState";
import ErrorNotice from "../../Components/ErrorNotice";

/** A month without goals. With an `offer` of earlier ones, a tap takes those up again. */
const NoGoalsCard = ({ month, offer }) => {
    const saveGoal = useSaveGoal();
    const message = offer
        ? `In ${monthName(offer.month)} you aimed for ${targetsText(offer)}.`
        : "Pick a profit to aim for, and see each day what it takes to get there.";

    return (
        <Card>
            <EmptyState
                icon="target"
                title={`No goals for ${monthName(month)} yet`}
                message={message}
            >
                {offer && (
                    <Button
                        label="Use the same goals"
                        variant="outline"
                        busy={saveGoal.isPending}
                        onPress={() => saveGoal.mutate({ ...offer, month })}
                    />
                )}
            </EmptyState>
            <ErrorNotice error={saveGoal.error} />
        </Card>
    );
};

export default NoGoalsCard;
