import { useNavigation } from "@react-navigation/native";
import { chargeFor } from "@tagworth/rules/allowance";
import { useEffect, useState } from "react";
import { useIsOnline } from "../../../Api/connection";
import { useFetchUsage, useUsage } from "../../../Api/usage";
import { useToast } from "../../../Config/contexts";
import { useAccount } from "../../../stores/account";
import { useScanQueue } from "../../../stores/scans";
import { useOfferScans } from "../useOfferScans";
import { useIsFreeToday } from "./useIsFreeToday";

/** The scan that is being put together. It survives a visit to the paywall, and runs after a purchase there. */
export function useScanDraft(start) {
    const navigation = useNavigation();
    const toast = useToast();
    const queue = useScanQueue();
    const { data: usage } = useUsage();
    const fetchUsage = useFetchUsage();
    const isOnline = useIsOnline();
    const offerScans = useOfferScans();
    const isFreeToday = useIsFreeToday();
    const isOwned = useAccount().scansOwnItems;

    const [typedPrice, setAskingPrice] = useState(start?.askingPrice ?? null);
    const [deep, setDeep] = useState(start?.deep ?? false);
    const [takenUris, setTakenUris] = useState([]);
    const [isBusy, setIsBusy] = useState(false);
    const [scanId, setScanId] = useState(null);
    const askingPrice = isOwned ? null : typedPrice;
    // Switching Deep Scan off sets the other photos aside, in case the tap was a slip.
    const photoUris = deep ? takenUris : takenUris.slice(0, 1);

    useEffect(() => {
        if (scanId) navigation.replace("ScanResult", { scanId });
    }, [navigation, scanId]);

    // Only a fresh answer opens the paywall. With no signal the scan is kept, and waits on Home.
    async function whyUnpaid() {
        if (!isOnline || !usage || !chargeFor(usage, deep).refusal) return null;
        const fresh = await fetchUsage().catch(() => null);
        return fresh && chargeFor(fresh, deep).refusal;
    }

    async function send(subject) {
        const reason = !isFreeToday(subject.barcode) && (await whyUnpaid());
        const id =
            !reason &&
            (await queue.add({ ...subject, deep, askingPrice, isOwned }));
        // A barcode's digits have gone ahead, but the camera must stay open for its photo.
        await Promise.allSettled([subject.takingPhoto]);

        if (id) setScanId(id);
        else
            offerScans({
                reason,
                deep,
                resume: () => busyWith(() => send(subject)),
            });
    }

    async function take(getPhoto) {
        const uri = await getPhoto();
        if (uri) setTakenUris(deep ? [...takenUris, uri] : [uri]);
        return uri;
    }

    async function busyWith(work) {
        setIsBusy(true);
        await work().catch(error => toast(error.message));
        setIsBusy(false);
    }

    return {
        askingPrice,
        setAskingPrice,
        isOwned,
        deep,
        isDeepLocked: Boolean(
            usage && chargeFor(usage, true).refusal === "deep_scan_locked",
        ),
        photoUris,
        isBusy: isBusy || scanId !== null,
        hasUnsentPhotos: photoUris.length > 0 && scanId === null,
        toggleDeep: () => setDeep(!deep),

        /** A standard scan goes as soon as it has its photo. A Deep Scan waits for more. */
        addPhoto: (getPhoto, barcode) =>
            busyWith(async () => {
                const takingPhoto = take(getPhoto);
                if (barcode) return send({ barcode, takingPhoto });
                const uri = await takingPhoto;
                if (uri && !deep) await send({ photoUris: [uri] });
            }),
        removePhoto: position =>
            setTakenUris(takenUris.filter((uri, index) => index !== position)),
        sendPhotos: () => busyWith(() => send({ photoUris })),
        sendTitle: title => busyWith(() => send({ title })),
    };
}
