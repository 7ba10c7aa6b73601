import * as yup from "yup";
import { text } from "./fields.js";

export const PASSKEY_NAME_LENGTH = 60;

export const passkeyNameSchema = yup.object({
    name: text(PASSKEY_NAME_LENGTH).required("Enter a name"),
});
