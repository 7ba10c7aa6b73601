import { targetsText } from "@tagworth/rules/goalText";
import { monthName } from "@tagworth/rules/periods";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import EmptyState from "../../Components/EmptyState";
import { useToast } from "../../Config/contexts";
import { useSaveGoal } from "../../stores/goals";

/** A month without goals. With an `offer` of earlier ones, a tap takes those up again. */
const NoGoalsCard = ({ month, offer }) => {
    const saveGoal = useSaveGoal();
    const toast = useToast();
    const takeOffer = () => {
        const { profitTarget, itemsSoldTarget } = offer;
        saveGoal(month, { profitTarget, itemsSoldTarget }).catch(error =>
            toast(error.message),
        );
    };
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
                        onPress={takeOffer}
                    />
                )}
            </EmptyState>
        </Card>
    );
};

export default NoGoalsCard;
