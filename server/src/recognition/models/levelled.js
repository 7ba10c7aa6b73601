import { edit, pixelsOf, regionIn } from "../pixels.js";

/**
 * The `pixels` around a tilted box, and the `region` of them that it fills. They are turned to lay it
 * level, scaled to make it `height` tall, and then made `stretch` times as wide.
 */
export async function levelled(picture, box, { height, stretch }) {
    const radians = (box.degrees * Math.PI) / 180;
    const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
    const around = regionIn(picture, {
        x: box.x,
        y: box.y,
        width: Math.abs(box.length * cos) + Math.abs(box.height * sin),
        height: Math.abs(box.length * sin) + Math.abs(box.height * cos),
    });

    const scale = height / box.height;
    const pixels = await pixelsOf(
        edit(picture)
            .extract(around)
            .resize(Math.ceil(around.width * scale))
            .affine([stretch * cos, stretch * sin, -sin, cos], {
                interpolator: "bilinear",
            }),
    );
    const region = regionIn(pixels, {
        width: box.length * scale * stretch,
        height,
    });
    return { pixels, region };
}
