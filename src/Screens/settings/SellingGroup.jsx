import { useNavigation } from "@react-navigation/native";
import { CURRENCIES } from "@tagworth/rules/money";
import { useState } from "react";
import { useAccount, useUpdateAccount } from "../../Api/account";
import ChoiceSheet from "../../Components/ChoiceSheet";
import Group from "../../Components/Group";
import LinkRow from "../../Components/LinkRow";
import Notice from "../../Components/Notice";

const CURRENCY_OPTIONS = Object.entries(CURRENCIES).map(([code, { name }]) => ({
    value: code,
    label: `${name} (${code})`,
}));

const SellingGroup = () => {
    const navigation = useNavigation();
    const { currency } = useAccount();
    const update = useUpdateAccount();
    const [isChoosing, setIsChoosing] = useState(false);

    return (
        <>
            <Group title="Selling">
                <LinkRow
                    icon="shopping-bag"
                    title="Platforms"
                    detail="Fees and shipping"
                    onPress={() => navigation.navigate("Platforms")}
                />
                <LinkRow
                    icon="globe"
                    title="Currency"
                    value={currency}
                    disabled={update.isPending}
                    onPress={() => setIsChoosing(true)}
                />
            </Group>
            {update.error && (
                <Notice
                    tone="loss"
                    message={`The currency wasn't changed. ${update.error.message}`}
                />
            )}
            <ChoiceSheet
                visible={isChoosing}
                title="Currency"
                options={CURRENCY_OPTIONS}
                selected={currency}
                onSelect={code => update.mutate({ currency: code })}
                onClose={() => setIsChoosing(false)}
            >
                <Notice message="Nothing is converted. Past items and scans keep their currency, and totals count only the one you choose." />
            </ChoiceSheet>
        </>
    );
};

export default SellingGroup;
