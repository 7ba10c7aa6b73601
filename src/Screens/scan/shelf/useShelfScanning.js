import { useNavigation } from "@react-navigation/native";
import { isScanOfBarcode } from "@tagworth/rules/scanHistory";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { isOutOfScans } from "../../../Api/failures";
import { useToast } from "../../../Config/contexts";
import { useScanQueue } from "../../../stores/scans";
import { phoneDate, useToday } from "../../../stores/today";
import { useIsFreeToday } from "../camera/useIsFreeToday";
import { paywallParams } from "../paywallParams";

/** Starts a shelf's scans. `repeat` is `{ scanId, count }` for the barcode that was last shown again. */
export function useShelfScanning(shelf) {
    const toast = useToast();
    const today = useToday();
    const queue = useScanQueue();
    const isFreeToday = useIsFreeToday();
    const quota = useShelfQuota(shelf.scans);
    const [isTaking, setIsTaking] = useState(false);
    const [repeat, setRepeat] = useState({ scanId: null, count: 0 });
    const lastPhoto = useRef(Promise.resolve());
    const { askingPrice } = shelf;

    useEndIfNothingKept(shelf);

    const start = subject =>
        queue
            .add({ ...subject, askingPrice })
            .then(shelf.showFirst)
            .catch(error => toast(error.message));

    const earlierScanOf = barcode =>
        shelf.scans.find(
            scan =>
                isScanOfBarcode(scan, barcode) &&
                scan.askingPrice === askingPrice &&
                phoneDate(scan.createdAt) === today,
        );

    function showAgain({ id }) {
        shelf.showFirst(id);
        setRepeat(({ count }) => ({ scanId: id, count: count + 1 }));
    }

    async function scanWhatIsInView(getPhoto, barcode) {
        const earlier = earlierScanOf(barcode);
        const isAnotherCopy = shelf.kept.includes(earlier);
        if (earlier?.status === "done" && !isAnotherCopy)
            return showAgain(earlier);
        if (barcode) return start({ barcode, takingPhoto: getPhoto() });

        const uri = await getPhoto();
        if (!uri) return;
        // The shutter is free while photos are shrunk. They take turns, to join the strip in the shelf's order.
        lastPhoto.current = lastPhoto.current.then(() =>
            start({ photoUris: [uri] }),
        );
    }

    return {
        ...quota,
        isTaking,
        repeat,

        async onShutter(getPhoto, barcode) {
            setIsTaking(true);
            await scanWhatIsInView(getPhoto, barcode).catch(error =>
                toast(error.message),
            );
            setIsTaking(false);
        },

        onSteadyBarcode(getPhoto, barcode) {
            const earlier = earlierScanOf(barcode);
            if (earlier) return showAgain(earlier);
            // Each would wait, and spend the next scans that the user gets without a tap.
            if (quota.isOutOfScans && !isFreeToday(barcode)) return;
            start({ barcode, takingPhoto: getPhoto() });
        },
    };
}

/** Opens the paywall when a scan is first refused for want of scans. The outbox sends it again once it can be paid for. */
function useShelfQuota(scans) {
    const navigation = useNavigation();
    const unpaid = scans.filter(scan => isOutOfScans(scan.refusal));
    const offeredIds = useRef(new Set(unpaid.map(({ id }) => id)));
    const offerScans = () =>
        navigation.navigate("Paywall", paywallParams(unpaid[0].refusal.code));

    useEffect(() => {
        const hasNew = unpaid.some(({ id }) => !offeredIds.current.has(id));
        unpaid.forEach(({ id }) => offeredIds.current.add(id));
        if (hasNew && navigation.isFocused()) offerScans();
    });

    return { isOutOfScans: unpaid.length > 0, offerScans };
}

/** A shelf that is left with nothing kept is over, so the next starts without its price. */
function useEndIfNothingKept(shelf) {
    const navigation = useNavigation();
    const onLeave = useEffectEvent(() => {
        if (shelf.kept.length === 0) shelf.clear();
    });
    useEffect(
        () => navigation.addListener("beforeRemove", () => onLeave()),
        [navigation],
    );
}
