// The entry of debug builds: the real device, with the dev API and the fake store.
import "react-native-get-random-values";
import { AppRegistry, NativeModules } from "react-native";
import { name } from "../../app.json";
import App from "../../src/App";
import { device } from "../../src/Device";
import { createFakeBilling } from "../billing";
import { addToDevMenu } from "../billing/devMenu";

const API_PORT = 3000;

// The dev API runs beside Metro, and each kind of phone or emulator has its own name for that machine.
const { scriptURL } = NativeModules.SourceCode.getConstants();
const apiUrl = `http://${new URL(scriptURL).hostname}:${API_PORT}`;

const billing = createFakeBilling();
addToDevMenu(billing);

const services = { ...device, billing, apiUrl };

const Root = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Root);
