import { createRoot } from "react-dom/client";
import App from "../../src/App";
import { createFakeBilling } from "../billing";
import "./page.css";
import { camera } from "./standIns/camera";
import DatePicker from "./standIns/DatePicker";
import { files, gallery } from "./standIns/files";
import { keychain } from "./standIns/keychain";
import { passkeys } from "./standIns/passkeys";
import { photoFolder } from "./standIns/photoFolder";
import RemoteImage from "./standIns/RemoteImage";

const outcome =
    new URLSearchParams(location.search).get("billing") ?? "succeed";
// On the window, so that a developer can approve a pending purchase from the console.
window.fakeStore = createFakeBilling({ outcome });

const services = {
    apiUrl: `${location.origin}/api`,
    billing: window.fakeStore,
    camera,
    clipboard: { copy: text => navigator.clipboard.writeText(text) },
    DatePicker,
    files,
    gallery,
    haptics: { buzz: verdict => console.info(`Buzz: ${verdict}`) },
    keychain,
    passkeys,
    photoFolder,
    RemoteImage,
};

createRoot(document.getElementById("phone")).render(
    <App services={services} />,
);
