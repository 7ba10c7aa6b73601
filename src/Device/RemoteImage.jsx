import { Image } from "react-native";

// Android sends the headers only when `source` is an array.
const RemoteImage = ({ uri, headers, style }) => (
    <Image source={[{ uri, headers }]} style={style} />
);

export default RemoteImage;
