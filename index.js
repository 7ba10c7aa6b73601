// The release entry. Debug builds start from dev/phone/main.jsx instead.
import "react-native-get-random-values"; // uuid needs it, since Hermes has no crypto.
import { AppRegistry } from "react-native";
import { name } from "./app.json";
import App from "./src/App";
import { device } from "./src/Device";
import { billing } from "./src/Device/billing";

// Babel writes the address in at build time: see babel.config.js.
const services = { ...device, billing, apiUrl: process.env.API_URL };

const Root = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Root);
