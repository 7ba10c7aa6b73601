import { useQuery } from "@tanstack/react-query";
import { Image, StyleSheet, View } from "react-native";
import { useAccountScope, useServices } from "../Config/contexts";
import { endpoints } from "../Config/endpoints";
import { colors, radius } from "../Config/theme";
import Icon from "./Icon";

/**
 * A photo by id: from the phone while it has the file, otherwise from the server. A thumbnail is
 * cropped to fill its frame, and a full-size photo is shown whole.
 */
const Photo = ({ photoId, size = 56, isFullSize = false, style }) => {
    const { apiUrl, RemoteImage } = useServices();
    const { authHeaders, photos } = useAccountScope();
    const { data: localUri, isFetched } = useQuery({
        queryKey: ["localPhoto", photoId],
        queryFn: () => photos.uriOf(photoId),
        enabled: Boolean(photoId),
        networkMode: "always",
        // The phone's copy can go at any time after its upload.
        staleTime: 0,
        gcTime: 0,
    });
    const remoteUri =
        apiUrl + endpoints.photo(photoId) + (isFullSize ? "" : "?size=thumb");
    const imageStyle = [StyleSheet.absoluteFill, isFullSize && styles.whole];

    return (
        <View
            aria-hidden
            style={[styles.frame, { width: size, height: size }, style]}
        >
            <Icon name="image" color="border" />
            {localUri && (
                <Image source={{ uri: localUri }} style={imageStyle} />
            )}
            {isFetched && !localUri && (
                <RemoteImage
                    key={photoId}
                    uri={remoteUri}
                    headers={authHeaders}
                    style={imageStyle}
                />
            )}
        </View>
    );
};

export default Photo;

const styles = StyleSheet.create({
    frame: {
        alignItems: "center",
        justifyContent: "center",
        overflow: "hidden",
        borderRadius: radius.control,
        backgroundColor: colors.fill,
    },
    whole: { resizeMode: "contain" },
});
