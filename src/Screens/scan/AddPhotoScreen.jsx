import { useState } from "react";
import { v4 as newId } from "uuid";
import { isOutOfScans } from "../../Api/failures";
import Notice from "../../Components/Notice";
import ScansLeftTag from "../../Components/ScansLeftTag";
import Tag from "../../Components/Tag";
import { useToast } from "../../Config/contexts";
import { useAddPhoto } from "../../stores/scans";
import CameraFrame from "./camera/CameraFrame";
import { nextPhotoText } from "./nextPhotoText";
import { useOfferScans } from "./useOfferScans";

/** Takes a scan's second photo, and returns to its result. */
const AddPhotoScreen = ({ navigation, route }) => {
    const { scanId, nextPhoto, isFree } = route.params;
    const toast = useToast();
    const offerScans = useOfferScans();
    const upload = useAddPhoto(scanId);
    const [isTaking, setIsTaking] = useState(false);

    const send = photo =>
        upload.mutate(photo, {
            onSuccess: () => navigation.goBack(),
            onError: error =>
                isOutOfScans(error) &&
                offerScans({ reason: error.code, resume: () => send(photo) }),
        });

    const takeAndSend = async getPhoto => {
        setIsTaking(true);
        try {
            const uri = await getPhoto();
            if (uri) send({ photoId: newId(), uri });
        } catch (error) {
            toast(error.message);
        }
        setIsTaking(false);
    };

    const retry = { label: "Try again", onPress: () => send(upload.variables) };

    return (
        <CameraFrame
            tag={
                isFree ? (
                    <Tag tone="night" label="This photo is free" />
                ) : (
                    <ScansLeftTag tone="night" />
                )
            }
            hint={upload.isIdle && nextPhotoText(nextPhoto)}
            tray={
                <>
                    {upload.isPending && (
                        <Notice
                            icon="upload-cloud"
                            message="Uploading your photo."
                        />
                    )}
                    {upload.error && (
                        <Notice
                            tone="loss"
                            message={upload.error.message}
                            action={retry}
                        />
                    )}
                </>
            }
            canAddPhoto={!isTaking && !upload.isPending}
            onPhoto={takeAndSend}
        />
    );
};

export default AddPhotoScreen;
