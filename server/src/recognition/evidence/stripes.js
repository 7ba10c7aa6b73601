// Finds where a barcode may be, and its tilt. Most photos have none, and so are spared the
// slow attempts to read one.

// About a dozen bars of the smallest barcode that can still be read.
const CELL = 32;
// In grey levels a pixel. Readable barcodes measure 18 or more, most covers and fabrics less.
const MIN_STRENGTH = 15;
// The share of a patch's edges that run one way: over this for barcodes, and often under it for print.
const MIN_ALIGNED = 0.52;
// A cell belongs to the same barcode if its stripes have this share of the best cell's strength.
const MIN_SHARE_OF_BEST = 0.3;
// The reader needs the blank space beside the bars too.
const MARGIN_CELLS = 2;

/**
 * The patch of a picture whose edges most run one way, or null: its `region`, and the
 * `degrees` by which its stripes are turned clockwise from upright.
 */
export function findStripes(picture) {
    const cells = averageWithNeighbours(measureCells(picture));
    const [best] = cells.toSorted((a, b) => b.strength - a.strength);
    if (!best || best.strength < MIN_STRENGTH) return null;
    if (best.strength < MIN_ALIGNED * best.edges) return null;

    const alike = cells.filter(
        cell =>
            cell.x * best.x + cell.y * best.y >
            MIN_SHARE_OF_BEST * best.strength ** 2,
    );
    const patch = new Set([best]);
    for (const member of patch)
        for (const cell of alike) if (touches(cell, member)) patch.add(cell);

    return {
        region: regionAround([...patch], picture),
        degrees: (Math.atan2(best.y, best.x) * 90) / Math.PI,
    };
}

function measureCells(picture) {
    const count = side => ({ length: Math.floor(side / CELL) });
    return Array.from(count(picture.height), (_, row) =>
        Array.from(count(picture.width), (__, column) =>
            measureCell(picture, row, column),
        ),
    );
}

// The mean of a cell's gradients as a vector `{x, y}`. Their angles are doubled, so that the
// two edges of a bar add up instead of cancelling out. `edges` is their mean size in any direction.
function measureCell({ data, width }, row, column) {
    const green = (x, y) => data[(y * width + x) * 3 + 1];
    const samples = (CELL / 2) ** 2;
    const cell = { row, column, x: 0, y: 0, edges: 0 };
    for (let y = row * CELL; y < (row + 1) * CELL; y += 2) {
        for (let x = column * CELL; x < (column + 1) * CELL; x += 2) {
            const falling = green(x + 1, y + 1) - green(x, y);
            const rising = green(x + 1, y) - green(x, y + 1);
            const across = falling + rising;
            const down = falling - rising;
            const size = Math.sqrt(across ** 2 + down ** 2) || 1;
            cell.edges += size / samples;
            cell.x += (across ** 2 - down ** 2) / size / samples;
            cell.y += (2 * across * down) / size / samples;
        }
    }
    return cell;
}

// One hard edge, such as a shelf's, fills a cell but not a block of nine.
function averageWithNeighbours(grid) {
    const around = (list, at) => list.slice(Math.max(0, at - 1), at + 2);
    return grid.flat().map(({ row, column }) => {
        const block = around(grid, row).flatMap(cells => around(cells, column));
        const [x, y, edges] = ["x", "y", "edges"].map(
            field => block.reduce((sum, cell) => sum + cell[field], 0) / 9,
        );
        return { row, column, x, y, edges, strength: Math.hypot(x, y) };
    });
}

function touches(a, b) {
    return Math.abs(a.row - b.row) <= 1 && Math.abs(a.column - b.column) <= 1;
}

function regionAround(cells, picture) {
    const span = (places, limit) => [
        Math.max(0, (Math.min(...places) - MARGIN_CELLS) * CELL),
        Math.min(limit, (Math.max(...places) + 1 + MARGIN_CELLS) * CELL),
    ];
    const [left, right] = span(
        cells.map(cell => cell.column),
        picture.width,
    );
    const [top, bottom] = span(
        cells.map(cell => cell.row),
        picture.height,
    );
    return { left, top, width: right - left, height: bottom - top };
}
