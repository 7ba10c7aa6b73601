import { scansLeft } from "@tagworth/rules/allowance";
import { countText } from "@tagworth/rules/text";
import { useUsage } from "../Api/usage";
import Tag from "./Tag";

const PLAN_NAMES = { free: "Free plan", subscriber: "Subscriber" };

const ScansLeftTag = ({ withPlan = false, ...tag }) => {
    const { data: usage } = useUsage();
    if (!usage) return null;

    const left = `${countText(scansLeft(usage), "scan")} left`;
    return (
        <Tag
            {...tag}
            label={withPlan ? `${PLAN_NAMES[usage.plan]} · ${left}` : left}
        />
    );
};

export default ScansLeftTag;
