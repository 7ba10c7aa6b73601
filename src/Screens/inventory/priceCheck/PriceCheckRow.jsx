import { useNavigation } from "@react-navigation/native";
import { useIsOnline } from "../../../Api/connection";
import LinkRow from "../../../Components/LinkRow";
import { useAccount } from "../../../stores/account";

function whyNoCheck(item, currency, isOnline) {
    if (item.currency !== currency) return `Only for items in ${currency}`;
    return isOnline ? null : "Needs a signal";
}

const PriceCheckRow = ({ item }) => {
    const navigation = useNavigation();
    const obstacle = whyNoCheck(item, useAccount().currency, useIsOnline());

    return (
        <LinkRow
            icon="search"
            title="Check the price"
            detail={obstacle ?? "Uses one scan"}
            disabled={obstacle !== null}
            onPress={() =>
                navigation.navigate("PriceCheck", { itemId: item.id })
            }
        />
    );
};

export default PriceCheckRow;
