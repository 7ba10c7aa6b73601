import { useNavigation } from "@react-navigation/native";
import { chargeFor } from "@tagworth/rules/allowance";
import { useEffect, useState } from "react";
import { useIsOnline } from "../../../Api/connection";
import { useUsage } from "../../../Api/usage";
import { useToast } from "../../../Config/contexts";
import { useScanQueue } from "../../../stores/scans";
import { paywallParams } from "../paywallParams";

/** The scan that is being put together. It survives a visit to the paywall. */
export function useScanDraft(start) {
    const navigation = useNavigation();
    const toast = useToast();
    const queue = useScanQueue();
    const usage = useUsage();
    const isOnline = useIsOnline();

    const [askingPrice, setAskingPrice] = useState(start?.askingPrice ?? null);
    const [deep, setDeep] = useState(start?.deep ?? false);
    const [photoUris, setPhotoUris] = useState([]);
    const [isBusy, setIsBusy] = useState(false);
    const [scanId, setScanId] = useState(null);

    useEffect(() => {
        if (scanId) navigation.replace("ScanResult", { scanId });
    }, [navigation, scanId]);

    // Only a fresh answer opens the paywall. With no signal the scan is kept, and waits on Home.
    async function whyUnpaid() {
        if (!isOnline || !usage.data || !chargeFor(usage.data, deep).refusal)
            return null;
        const fresh = await usage.refetch();
        return fresh.isError ? null : chargeFor(fresh.data, deep).refusal;
    }

    async function send(subject) {
        const reason = await whyUnpaid();
        if (reason) navigation.navigate("Paywall", paywallParams(reason));
        else setScanId(await queue.add({ ...subject, deep, askingPrice }));
    }

    async function busyWith(work) {
        setIsBusy(true);
        await work().catch(error => toast(error.message));
        setIsBusy(false);
    }

    return {
        askingPrice,
        setAskingPrice,
        deep,
        isDeepLocked: Boolean(
            usage.data &&
            chargeFor(usage.data, true).refusal === "deep_scan_locked",
        ),
        photoUris,
        isBusy: isBusy || scanId !== null,
        hasUnsentPhotos: photoUris.length > 0 && scanId === null,

        toggleDeep() {
            if (deep) setPhotoUris(photoUris.slice(0, 1));
            setDeep(!deep);
        },

        /** A standard scan goes as soon as it has its photo. A Deep Scan waits for more. */
        addPhoto: getPhoto =>
            busyWith(async () => {
                const uri = await getPhoto();
                if (!uri) return;
                setPhotoUris(deep ? [...photoUris, uri] : [uri]);
                if (!deep) await send({ photoUris: [uri] });
            }),
        removePhoto: position =>
            setPhotoUris(photoUris.filter((uri, index) => index !== position)),
        sendPhotos: () => busyWith(() => send({ photoUris })),
        sendTitle: title => busyWith(() => send({ title })),
    };
}
