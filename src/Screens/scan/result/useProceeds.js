import { proceedsByPlatform } from "@tagworth/rules/scanJudgement";
import { useAccount } from "../../../stores/account";
import { usePlatforms } from "../../../stores/platforms";

/** Gives a function from a sale price to what each platform would leave of it. */
export function useProceeds(scan) {
    const account = useAccount();
    const { data: platforms } = usePlatforms(scan.currency);
    return price => proceedsByPlatform(price, scan, account, platforms);
}
