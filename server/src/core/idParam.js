import { id } from "@tagworth/rules/fields";
import * as yup from "yup";
import { checked } from "./refusal.js";

const schema = yup.object({ id: id().required() });

/** The UUID in the route's address. */
export function idParam(request, name = "id") {
    return checked(schema, { id: request.params[name] }).id;
}
