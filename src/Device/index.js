import { camera } from "./camera";
import DatePicker from "./DatePicker";
import { files } from "./files";
import { gallery } from "./gallery";
import { keychain } from "./keychain";
import { passkeys } from "./passkeys";
import { photoFolder } from "./photoFolder";
import RemoteImage from "./RemoteImage";

/** The services that both phone entries share. Each adds its own `apiUrl` and `billing`. */
export const device = {
    camera,
    DatePicker,
    files,
    gallery,
    keychain,
    passkeys,
    photoFolder,
    RemoteImage,
};
