import { usualFees, usualShipping } from "@tagworth/rules/itemFigures";
import { platformFor } from "@tagworth/rules/platforms";
import { useState } from "react";
import { useItemPlatforms } from "../useItemPlatforms";

const centsOrZero = amount => (Number.isInteger(amount) ? amount : 0);

/**
 * Keeps a sale form's fees and shipping in step with its price and platform, until the seller types
 * their own. `ownCosts` names those that were the seller's own to begin with.
 */
export function useUsualCosts(form, item, ownCosts = []) {
    const platforms = useItemPlatforms().platformsOf(item);
    const [typedFields, setTypedFields] = useState([]);
    const isOwn = field =>
        ownCosts.includes(field) || typedFields.includes(field);

    function usualCosts({ soldPrice, shippingCharged, platformId }) {
        const platform = platformFor(platforms, platformId);
        const paid = {
            soldPrice: centsOrZero(soldPrice),
            shippingCharged: centsOrZero(shippingCharged),
        };
        return {
            fees: usualFees(paid, platform),
            shipping: usualShipping(item, platform),
        };
    }

    return {
        platform: platformFor(platforms, form.values.platformId),
        usualFees: usualCosts(form.values).fees,
        hasOwnFees: isOwn("fees"),
        change(field, value) {
            const values = { ...form.values, [field]: value };
            for (const [cost, cents] of Object.entries(usualCosts(values))) {
                if (cost !== field && !isOwn(cost)) values[cost] = cents;
            }
            if (!isOwn(field)) setTypedFields([...typedFields, field]);
            form.setValues(values);
        },
    };
}
