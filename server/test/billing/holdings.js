export const creditsOf = async user => (await user.get("/usage")).body.credits;
export const planOf = async user => (await user.get("/usage")).body.plan;
