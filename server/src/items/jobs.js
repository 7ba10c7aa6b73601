import { forgetOldEdits } from "./repeats.js";

export function itemJobs({ db, clock }) {
    return [
        {
            name: "sweep_item_edits",
            schedule: "53 3 * * *",
            run: () => forgetOldEdits(db, clock.now()),
        },
    ];
}
