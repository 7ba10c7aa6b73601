import Clipboard from "@react-native-clipboard/clipboard";

export const clipboard = { copy: text => Clipboard.setString(text) };
