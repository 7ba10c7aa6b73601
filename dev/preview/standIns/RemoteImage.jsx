import { useQuery } from "@tanstack/react-query";
import { Image } from "react-native";

/** A browser's images cannot send headers, so this one is fetched first. */
const RemoteImage = ({ uri, headers, style }) => {
    const { data } = useQuery({
        queryKey: ["remoteImage", uri],
        queryFn: async () =>
            URL.createObjectURL(await (await fetch(uri, { headers })).blob()),
        staleTime: "static",
    });
    return data ? <Image source={{ uri: data }} style={style} /> : null;
};

export default RemoteImage;
