import { cleanPhotos } from "./store.js";
import { sweepPhotos } from "./sweep.js";

export function photoJobs({ db, clock }) {
    return [
        {
            name: "clean_photos",
            run: ({ userId, photoIds }) => cleanPhotos(db, userId, photoIds),
        },
        {
            name: "sweep_photos",
            schedule: "41 3 * * *",
            run: () => sweepPhotos(db, clock.now()),
        },
    ];
}
