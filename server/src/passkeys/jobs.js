import { deleteLapsedChallenges } from "./challenges.js";

export function passkeyJobs({ db, clock }) {
    return [
        {
            name: "sweep_challenges",
            schedule: "11 * * * *",
            run: () => deleteLapsedChallenges(db, clock.now()),
        },
    ];
}
