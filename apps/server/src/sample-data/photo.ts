import { encode } from 'jpeg-js';

const WIDTH = 480;
const HEIGHT = 360;
type Colour = [number, number, number];

const WALLS: Colour[] = [
  [214, 224, 230],
  [226, 220, 204],
  [205, 219, 211],
  [218, 216, 226],
];

/** The colour at a point of an empty sheeted room, seen in perspective. `x` and `y` run from -1 to 1. */
function room(x: number, y: number, variant: number): Colour {
  const wall = WALLS[variant % WALLS.length] as Colour;
  const across = x - ((variant % 3) - 1) * 0.22;
  const nearness = Math.max(Math.abs(across) / 0.55, Math.abs(y) / 0.5);
  const shade = (colour: Colour, light: number): Colour => colour.map((part) => part * light) as Colour;
  if (nearness <= 1) {
    const doorway = Math.abs(across - (variant % 2 ? 0.2 : -0.2)) < 0.12 && y > -0.18;
    return doorway ? [74, 86, 102] : shade(wall, 0.92 - y * 0.06);
  }
  const joint = (6 / nearness) % 1 < 0.04 ? 0.88 : 1;
  if (Math.abs(across) / 0.55 === nearness) return shade(wall, (across < 0 ? 0.72 : 0.8) * joint + nearness * 0.05);
  return y > 0 ? shade([128, 134, 140], joint + nearness * 0.08) : shade([232, 234, 236], joint);
}

/** A drawn stand-in for a site photo. */
export function samplePhoto(variant: number): { bytes: Uint8Array; width: number; height: number } {
  const data = new Uint8Array(WIDTH * HEIGHT * 4);
  for (let pixel = 0; pixel < WIDTH * HEIGHT; pixel += 1) {
    data.set(room(((pixel % WIDTH) / WIDTH) * 2 - 1, (Math.floor(pixel / WIDTH) / HEIGHT) * 2 - 1, variant), pixel * 4);
  }
  return { bytes: encode({ data, width: WIDTH, height: HEIGHT }, 80).data, width: WIDTH, height: HEIGHT };
}
