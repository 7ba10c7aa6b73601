import { createRoot } from "react-dom/client";
import App from "../../src/App";
import "./page.css";
import { camera } from "./standIns/camera";
import DatePicker from "./standIns/DatePicker";
import { files, gallery } from "./standIns/files";
import { keychain } from "./standIns/keychain";
import { passkeys } from "./standIns/passkeys";
import { photoFolder } from "./standIns/photoFolder";
import RemoteImage from "./standIns/RemoteImage";

const services = {
    apiUrl: `${location.origin}/api`,
    camera,
    DatePicker,
    files,
    gallery,
    keychain,
    passkeys,
    photoFolder,
    RemoteImage,
};

createRoot(document.getElementById("phone")).render(
    <App services={services} />,
);
