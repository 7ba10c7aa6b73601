import { useNavigation } from "@react-navigation/native";
import { isOutOfScans } from "../../../Api/failures";
import { useRetitleScan } from "../../../Api/scans";
import { paywallParams } from "../paywallParams";

/** Searches again under another title. If that needs a scan and none is left, the paywall opens. */
export function useRetitle(scanId) {
    const navigation = useNavigation();
    const { mutate, isPending, error, variables } = useRetitleScan(scanId);

    const offerScans = failure => {
        if (isOutOfScans(failure))
            navigation.navigate("Paywall", paywallParams(failure.code));
    };
    const search = title => mutate({ title }, { onError: offerScans });

    return { search, isSearching: isPending, error, title: variables?.title };
}
