import { scanChangesSchema } from "@tagworth/rules/scans";

export function askingPriceError(askingPrice) {
    try {
        scanChangesSchema.validateSync({ askingPrice });
        return null;
    } catch (error) {
        return error.message;
    }
}
