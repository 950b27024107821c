import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import { LOGO } from "@hr/client/features/accounts/logo-shape.ts";
import sharp, { type Sharp } from "sharp";

const FOLDER = join(import.meta.dirname, "assets");
const ACCENT = "#1F44A3";

function logo({ pixels = 1024, ground = "none", ink = "#FFFFFF", corner = 0, margin = 0 }): Sharp {
  const { side, dialRadius, hands, strokeWidth } = LOGO;
  const viewBox = [-margin, -margin, side + 2 * margin, side + 2 * margin].join(" ");
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${viewBox}">
    <rect width="${side}" height="${side}" rx="${corner}" fill="${ground}"/>
    <g fill="none" stroke="${ink}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round">
      <circle cx="${side / 2}" cy="${side / 2}" r="${dialRadius}"/>
      <path d="${hands}"/>
    </g>
  </svg>`;
  return sharp(Buffer.from(svg));
}

const pictures = {
  // Apple rounds the corners itself, and refuses an icon with transparency.
  icon: logo({ ground: ACCENT }).removeAlpha(),
  // Android shows only the middle two thirds.
  "adaptive-icon": logo({ margin: LOGO.side / 4 }),
  "notification-icon": logo({ pixels: 96, margin: -LOGO.side / 8 }),
  splash: logo({ ground: ACCENT, corner: LOGO.corner }),
  "splash-dark": logo({ ground: "#9DB8FF", ink: "#0B1633", corner: LOGO.corner }),
};

await mkdir(FOLDER, { recursive: true });
for (const [name, picture] of Object.entries(pictures)) await picture.toFile(join(FOLDER, `${name}.png`));
