/** How alike two of the look model's unit vectors are: 1 for the same, about 0 for unrelated. */
export function likeness(a, b) {
    let sum = 0;
    for (let at = 0; at < a.length; at++) sum += a[at] * b[at];
    return sum;
}

/** The likeness of `vector` to whichever view of an item it is most like. */
export function bestLikeness(views, vector) {
    const seen = views.filter(view => view.vector);
    return Math.max(...seen.map(view => likeness(view.vector, vector)));
}

/** The unit vector midway between some others. */
export function meanOf(vectors) {
    const sum = vectors.reduce((total, vector) =>
        total.map((value, at) => value + vector[at]),
    );
    const length = Math.hypot(...sum);
    return sum.map(value => value / length);
}
