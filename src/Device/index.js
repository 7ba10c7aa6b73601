import { camera } from "./camera";
import { clipboard } from "./clipboard";
import DatePicker from "./DatePicker";
import { files } from "./files";
import { gallery } from "./gallery";
import { haptics } from "./haptics";
import { keychain } from "./keychain";
import { passkeys } from "./passkeys";
import { photoFolder } from "./photoFolder";
import RemoteImage from "./RemoteImage";

/** The services that both phone entries share. Each adds its own `apiUrl` and `billing`. */
export const device = {
    camera,
    clipboard,
    DatePicker,
    files,
    gallery,
    haptics,
    keychain,
    passkeys,
    photoFolder,
    RemoteImage,
};
