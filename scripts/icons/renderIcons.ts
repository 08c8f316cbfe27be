import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';
import {
  clipToRoundedSquare,
  drawBackground,
  drawKeycap,
  drawMonochromeKeycap,
  ICON_SIZE,
} from './drawIcon';

const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const PNG_COLOR_TYPE_RGB = 2;

/** A square image whose centre, `visibleSize` wide, shows the icon. Sizes are in points. */
interface Canvas {
  size: number;
  visibleSize: number;
}

const IOS_CANVAS: Canvas = { size: 1024, visibleSize: 1024 };
const ABOUT_CANVAS: Canvas = { size: 288, visibleSize: 288 };
const LEGACY_CANVAS: Canvas = { size: 48, visibleSize: 44 };
/** A launcher shows the central 72 dp, often as a circle, so the keycap is drawn smaller. */
const ADAPTIVE_CANVAS: Canvas = { size: 108, visibleSize: 64 };

function renderPng(content: string, canvas: Canvas, scale: number = 1): Buffer {
  const viewBoxSize = (ICON_SIZE * canvas.size) / canvas.visibleSize;
  const origin = (ICON_SIZE - viewBoxSize) / 2;
  const viewBox = `${origin} ${origin} ${viewBoxSize} ${viewBoxSize}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
  return new Resvg(svg, {
    fitTo: { mode: 'width', value: canvas.size * scale },
    font: { loadSystemFonts: false },
  })
    .render()
    .asPng();
}

/** App Store Connect rejects an icon that has an alpha channel, even an opaque one. */
function removeAlphaChannel(png: Buffer): Buffer {
  return PNG.sync.write(PNG.sync.read(png), { colorType: PNG_COLOR_TYPE_RGB });
}

/** Returns each icon's PNG data, keyed by its path from the repository root. */
export function renderIcons(): Map<string, Buffer> {
  const background = drawBackground();
  const keycap = drawKeycap();
  const monochromeKeycap = drawMonochromeKeycap();
  const roundedIcon = clipToRoundedSquare(background + keycap);

  const icons = new Map<string, Buffer>();
  icons.set('assets/images/app-icon.png', renderPng(roundedIcon, ABOUT_CANVAS));
  icons.set(
    'ios/Keyhue/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    removeAlphaChannel(renderPng(background + keycap, IOS_CANVAS)),
  );
  for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
    const prefix = `android/app/src/main/res/mipmap-${density}/ic_launcher`;
    icons.set(`${prefix}.png`, renderPng(roundedIcon, LEGACY_CANVAS, scale));
    icons.set(`${prefix}_background.png`, renderPng(background, ADAPTIVE_CANVAS, scale));
    icons.set(`${prefix}_foreground.png`, renderPng(keycap, ADAPTIVE_CANVAS, scale));
    icons.set(`${prefix}_monochrome.png`, renderPng(monochromeKeycap, ADAPTIVE_CANVAS, scale));
  }
  return icons;
}
