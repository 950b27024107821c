import { draw, greyAt, greysOf, open, WHITE, type GreyImage } from "./grey-image.ts";
import { quantile } from "./quantile.ts";

const SHRINK = 8;
/** As shares of the brightest paper. */
const LIGHTEST_TABLE = 0.9;
const DEEPEST_SHADOW = 0.6;
/** In grey levels, and as their mean square. */
const DEEPEST_GRAIN = 25;
const ROUGHEST_GRAIN = 70;

/** The table grows a little into the paper, or its rim would be taken for ink. */
function widenDarkAreas(image: GreyImage): GreyImage {
  return draw(image, (x, y) =>
    Math.min(greyAt(image, x - 1, y), greyAt(image, x + 1, y), greyAt(image, x, y - 1), greyAt(image, x, y + 1)),
  );
}

/** For each spot of the ground, the mean square by which the photo is lighter (1) or darker (-1). */
function strayings(photo: GreyImage, ground: GreyImage, direction: 1 | -1): Promise<GreyImage> {
  const squares = draw(ground, (x, y) => {
    let sum = 0;
    // The spot's diagonal is sample enough.
    for (let step = 0; step < SHRINK; step++) {
      const difference = greyAt(photo, x * SHRINK + step, y * SHRINK + step) - greyAt(ground, x, y);
      sum += Math.max(0, direction * difference) ** 2;
    }
    return Math.min(WHITE, sum / SHRINK);
  });
  return greysOf(open(squares).blur(3));
}

/** Print is only darker than its paper, but a table's grain is lighter as well. There, the ground is set below the grain. */
async function belowGrain(photo: GreyImage, ground: GreyImage, brightestPaper: number): Promise<GreyImage> {
  const lighter = await strayings(photo, ground, 1);
  const darker = await strayings(photo, ground, -1);
  return draw(ground, (x, y) => {
    const grey = greyAt(ground, x, y);
    const isGrain = greyAt(darker, x, y) < Math.min(ROUGHEST_GRAIN, 1.7 * greyAt(lighter, x, y));
    return isGrain && grey < LIGHTEST_TABLE * brightestPaper ? Math.max(0, grey - DEEPEST_GRAIN) : grey;
  });
}

/** Measures each pixel against the ground around it, so that shadows, tinted paper and the table all turn white. */
export async function evenOutLight(photo: GreyImage): Promise<GreyImage> {
  const { width, height } = photo;
  const small = await greysOf(
    open(photo).resize(Math.ceil(width / SHRINK), Math.ceil(height / SHRINK), { fit: "fill" }),
  );
  const withoutInk = await greysOf(open(small).median(7));
  const brightestPaper = quantile(withoutInk.pixels, 0.95, (grey) => grey);
  const smallGround = widenDarkAreas(await belowGrain(photo, withoutInk, brightestPaper));
  const ground = await greysOf(open(smallGround).resize(width, height, { fit: "fill", kernel: "linear" }));

  const darkestPaper = Math.max(1, DEEPEST_SHADOW * brightestPaper);
  const pixels = new Uint8Array(width * height);
  for (let at = 0; at < pixels.length; at++) {
    const paper = ground.pixels[at] ?? WHITE;
    const ink = Math.max(0, paper - (photo.pixels[at] ?? WHITE));
    pixels[at] = WHITE * (1 - ink / Math.max(paper, darkestPaper));
  }
  return { pixels, width, height };
}
