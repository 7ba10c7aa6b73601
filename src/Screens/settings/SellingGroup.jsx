import { useNavigation } from "@react-navigation/native";
import { CURRENCIES } from "@tagworth/rules/money";
import {
    countsByCurrency,
    relabelEdits,
} from "@tagworth/rules/records/relabel";
import { useMemo, useState } from "react";
import ChoiceSheet from "../../Components/ChoiceSheet";
import Group from "../../Components/Group";
import LinkRow from "../../Components/LinkRow";
import Notice from "../../Components/Notice";
import { useCloseThen } from "../../Components/useCloseThen";
import { useToast } from "../../Config/contexts";
import { useAccount, useChangeSettings } from "../../stores/account";
import { useSyncState } from "../../stores/records";
import TaxYearRow from "../report/TaxYearRow";
import RelabelSheet, { countsText } from "./RelabelSheet";

const CURRENCY_OPTIONS = Object.entries(CURRENCIES).map(([code, { name }]) => ({
    value: code,
    label: `${name} (${code})`,
}));

const SellingGroup = () => {
    const navigation = useNavigation();
    const toast = useToast();
    const { currency } = useAccount();
    const changeSettings = useChangeSettings();
    const records = useSyncState(state => state.records);
    const counts = useMemo(() => countsByCurrency(records), [records]);
    const [isChoosing, setIsChoosing] = useState(false);
    const [offer, setOffer] = useState({ from: currency, visible: false });
    const { closeThen, onHidden } = useCloseThen(() => setIsChoosing(false));

    const offerToRelabel = from => setOffer({ from, visible: true });
    const choose = chosen => {
        changeSettings({ currency: chosen }).catch(error =>
            toast(error.message),
        );
        if (
            chosen !== currency &&
            relabelEdits(records, currency, chosen).length > 0
        )
            closeThen(() => offerToRelabel(currency));
    };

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
                    onPress={() => setIsChoosing(true)}
                />
                {[...counts.keys()]
                    .filter(other => other !== currency)
                    .map(other => (
                        <LinkRow
                            key={other}
                            icon="repeat"
                            title={`Records in ${other}`}
                            detail={`${countsText(counts.get(other))}, not in your totals`}
                            onPress={() => offerToRelabel(other)}
                        />
                    ))}
                <TaxYearRow />
            </Group>
            <ChoiceSheet
                visible={isChoosing}
                title="Currency"
                options={CURRENCY_OPTIONS}
                selected={currency}
                onSelect={choose}
                onClose={() => setIsChoosing(false)}
                onHidden={onHidden}
            >
                <Notice message="Nothing is converted, and totals count only the currency you choose. If your records were in it all along, you can say so next." />
            </ChoiceSheet>
            <RelabelSheet
                {...offer}
                to={currency}
                counts={counts.get(offer.from)}
                onClose={() => setOffer({ ...offer, visible: false })}
            />
        </>
    );
};

export default SellingGroup;
