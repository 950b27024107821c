import sharp from "sharp";
import { storeLogo } from "../../src/features/organisation/logo/set-logo.ts";
import { FOUNDER } from "./cast.ts";
import { act, localTime, personNamed, type Demo } from "./demo.ts";

const SIZE = 160;
const MARK = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}" viewBox="0 0 40 40">
  <path d="M6 25a14 14 0 0 1 28 0z" fill="#E08A1E"/>
  <path d="M2 30h36M9 36h22" stroke="#14505A" stroke-width="3.5" stroke-linecap="round"/>
</svg>`;

export async function seedLogo(demo: Demo): Promise<void> {
  const png = await sharp(Buffer.from(MARK)).png().toBuffer();
  await act(demo, personNamed(demo, FOUNDER.name), localTime(demo.period.start, "09:00"), (context) =>
    storeLogo(context, { png, width: SIZE, height: SIZE }),
  );
}
