import { shortMoneyText } from "@tagworth/rules/money";
import { useState } from "react";
import Group from "../../Components/Group";
import LinkRow from "../../Components/LinkRow";
import { useAccount } from "../../stores/account";
import TargetsSheet from "./TargetsSheet";

const BuyingGroup = () => {
    const { roiTargetPct, minProfit, currency } = useAccount();
    const [isEditing, setIsEditing] = useState(false);
    const edit = () => setIsEditing(true);

    return (
        <>
            <Group title="Buying">
                <LinkRow
                    icon="percent"
                    title="ROI target"
                    detail="Return on what you pay"
                    value={`${roiTargetPct}%`}
                    onPress={edit}
                />
                <LinkRow
                    icon="trending-up"
                    title="Minimum profit"
                    detail="For each flip"
                    value={shortMoneyText(minProfit, currency)}
                    onPress={edit}
                />
            </Group>
            <TargetsSheet
                visible={isEditing}
                onClose={() => setIsEditing(false)}
            />
        </>
    );
};

export default BuyingGroup;
