import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';

// The colours of the Sunset and Midnight themes. They are literals so that tuning a theme does not
// change the published icon.
const GRADIENT_START_COLOR = '#FF9A56';
const GRADIENT_END_COLOR = '#D6367F';
const SHADE_COLOR = '#5B1F6B';
const LABEL_COLOR = '#FFF4EA';
const BACKGROUND_COLOR = '#0E1526';
const BACKGROUND_HIGHLIGHT_COLOR = '#27324A';

const LABEL_FONT_PATH = 'assets/fonts/Outfit-Medium.ttf';
const LABEL_HEIGHT = 308;
const LABEL_CENTER = { x: 522, y: 464 };
/** An outline in the fill colour thickens the label, so that it stays legible at 29 points. */
const LABEL_STROKE = 'stroke-width="18" stroke-linejoin="round"';

/** The side of the visible icon. Every coordinate in this file uses this scale. */
export const ICON_SIZE = 1024;

const KEYCAP_BODY = 'x="164" y="164" width="696" height="696" rx="180"';
const KEYCAP_FACE = 'x="226" y="200" width="572" height="538" rx="134"';
/** Covers the margin that an Android adaptive icon adds around the visible icon. */
const BACKGROUND_BOUNDS = 'x="-256" y="-256" width="1536" height="1536"';

function getLabelPathData(): string {
  const font = create(readFileSync(LABEL_FONT_PATH)) as Font;
  const { path, bbox } = font.glyphForCodePoint('k'.charCodeAt(0));
  const scale = LABEL_HEIGHT / bbox.height;
  return path
    .translate(-bbox.minX - bbox.width / 2, -bbox.minY - bbox.height / 2)
    .scale(scale, -scale)
    .translate(LABEL_CENTER.x, LABEL_CENTER.y)
    .toSVG();
}

function drawLabel(color: string): string {
  return `<path d="${getLabelPathData()}" fill="${color}" stroke="${color}" ${LABEL_STROKE}/>`;
}

export function drawBackground(): string {
  return `
    <radialGradient id="background" gradientUnits="userSpaceOnUse" cx="512" cy="120" r="860">
      <stop stop-color="${BACKGROUND_HIGHLIGHT_COLOR}"/>
      <stop offset="1" stop-color="${BACKGROUND_COLOR}"/>
    </radialGradient>
    <radialGradient id="glow" gradientUnits="userSpaceOnUse" cx="512" cy="610" r="540">
      <stop offset="0.4" stop-color="${GRADIENT_END_COLOR}" stop-opacity="0.34"/>
      <stop offset="0.7" stop-color="${GRADIENT_END_COLOR}" stop-opacity="0.1"/>
      <stop offset="1" stop-color="${GRADIENT_END_COLOR}" stop-opacity="0"/>
    </radialGradient>
    <rect ${BACKGROUND_BOUNDS} fill="url(#background)"/>
    <rect ${BACKGROUND_BOUNDS} fill="url(#glow)"/>`;
}

export function drawKeycap(): string {
  return `
    <linearGradient id="sunset" x1="0.25" y1="0" x2="0.75" y2="1">
      <stop offset="0.05" stop-color="${GRADIENT_START_COLOR}"/>
      <stop offset="1" stop-color="${GRADIENT_END_COLOR}"/>
    </linearGradient>
    <linearGradient id="shade" x2="0" y2="1">
      <stop stop-color="${GRADIENT_END_COLOR}" stop-opacity="0.3"/>
      <stop offset="1" stop-color="${SHADE_COLOR}" stop-opacity="0.6"/>
    </linearGradient>
    <linearGradient id="rim" x2="0" y2="1">
      <stop stop-color="${LABEL_COLOR}" stop-opacity="0.75"/>
      <stop offset="0.45" stop-color="${LABEL_COLOR}" stop-opacity="0.14"/>
      <stop offset="1" stop-color="${LABEL_COLOR}" stop-opacity="0.26"/>
    </linearGradient>
    <filter id="shadow" x="-50%" y="-50%" width="200%" height="200%">
      <feDropShadow dx="0" dy="12" stdDeviation="12" flood-color="${SHADE_COLOR}" flood-opacity="0.34"/>
    </filter>
    <rect ${KEYCAP_BODY} fill="url(#sunset)"/>
    <rect ${KEYCAP_BODY} fill="url(#shade)"/>
    <rect ${KEYCAP_FACE} fill="url(#sunset)" filter="url(#shadow)"/>
    <rect ${KEYCAP_FACE} fill="none" stroke="url(#rim)" stroke-width="5"/>
    <g filter="url(#shadow)">${drawLabel(LABEL_COLOR)}</g>`;
}

/** Android tints this layer and uses only its alpha channel. */
export function drawMonochromeKeycap(): string {
  return `
    <mask id="face">
      <rect ${KEYCAP_BODY} fill="white"/>
      <rect ${KEYCAP_FACE} fill="black"/>
      ${drawLabel('white')}
    </mask>
    <rect ${KEYCAP_BODY} mask="url(#face)"/>`;
}

export function clipToRoundedSquare(content: string): string {
  return `
    <clipPath id="corners"><rect width="${ICON_SIZE}" height="${ICON_SIZE}" rx="230"/></clipPath>
    <g clip-path="url(#corners)">${content}</g>`;
}
