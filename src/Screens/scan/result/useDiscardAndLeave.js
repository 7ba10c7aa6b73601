import { useNavigation } from "@react-navigation/native";
import { useDiscardScan } from "../../../Api/scans";
import { useToast } from "../../../Config/contexts";

/** The props of a DiscardButton for a scan that the server holds. */
export function useDiscardAndLeave(scanId) {
    const navigation = useNavigation();
    const toast = useToast();
    const { mutate, isPending } = useDiscardScan(scanId);

    return {
        busy: isPending,
        onDiscard: () =>
            mutate(null, {
                onSuccess: () => navigation.goBack(),
                onError: error => toast(error.message),
            }),
    };
}
