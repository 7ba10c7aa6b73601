export async function signInWith(
    server,
    { credits = 0, isSubscriber = false },
) {
    const user = await server.signIn();
    await server.db.run(
        "update users set credits = $2, subscribed_until = $3 where id = $1",
        [user.id, credits, isSubscriber ? "2099-01-01" : null],
    );
    return user;
}

export const usageOf = async user => (await user.get("/usage")).body;

export const freeLeft = async user => (await usageOf(user)).freeLeft;
export const creditsOf = async user => (await usageOf(user)).credits;
export const planOf = async user => (await usageOf(user)).plan;
