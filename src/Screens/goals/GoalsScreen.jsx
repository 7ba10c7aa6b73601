import { goalToOffer } from "@tagworth/rules/goals";
import { GOAL_TEXTS } from "@tagworth/rules/goalText";
import { useState } from "react";
import Button from "../../Components/Button";
import Notice from "../../Components/Notice";
import NotLoaded from "../../Components/NotLoaded";
import Screen from "../../Components/Screen";
import { useGoals } from "../../stores/goals";
import { useItems } from "../../stores/inventory";
import { useThisMonth } from "../../stores/thisMonth";
import { useToday } from "../../stores/today";
import EarlierMonths from "./EarlierMonths";
import GoalsSheet from "./GoalsSheet";
import MonthSoFar from "./MonthSoFar";
import NoGoalsCard from "./NoGoalsCard";
import TargetCard from "./TargetCard";

const GoalsScreen = () => {
    const [isEditing, setIsEditing] = useState(false);
    const inventory = useItems();
    const goals = useGoals();
    const thisMonth = useThisMonth();
    const today = useToday();

    if (!thisMonth || !goals.data) {
        return (
            <Screen title="Goals">
                <NotLoaded
                    error={inventory.error ?? goals.error}
                    onRetry={() =>
                        Promise.all([inventory.retry(), goals.refetch()])
                    }
                />
            </Screen>
        );
    }

    const { month, currency, goal, progress, lacksGoals } = thisMonth;
    return (
        <Screen
            title="Goals"
            footer={
                <Button
                    label={lacksGoals ? "Set goals" : "Edit goals"}
                    onPress={() => setIsEditing(true)}
                />
            }
        >
            <MonthSoFar thisMonth={thisMonth} today={today} />
            {goal?.profitTarget > 0 && goal.currency !== currency && (
                <Notice
                    tone="caution"
                    message={`This month's profit goal is in ${goal.currency}. Set one in ${currency} to track it.`}
                />
            )}
            {lacksGoals && (
                <NoGoalsCard
                    month={month}
                    offer={goalToOffer(goals.data, month, currency)}
                />
            )}
            {Object.entries(GOAL_TEXTS).map(
                ([kind, texts]) =>
                    progress[kind] && (
                        <TargetCard
                            key={kind}
                            texts={texts}
                            progress={progress[kind]}
                            currency={currency}
                        />
                    ),
            )}
            <EarlierMonths today={today} />
            <GoalsSheet
                visible={isEditing}
                thisMonth={thisMonth}
                onClose={() => setIsEditing(false)}
            />
        </Screen>
    );
};

export default GoalsScreen;
