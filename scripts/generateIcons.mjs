// Renders every PNG in assets/ from the SVG below.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from './chromium.js';

const require = createRequire(import.meta.url);

const DARK_SAGE = '#5A6B52';
const SAGE = '#8B9D83';
const LIGHT_SAGE = '#A3B899';
const PALE_SAGE = '#CBD8C2';
const CREAM = '#F7F5EC';
const WHITE = '#FFFFFF';

// The mark is a disc: three widening slices count the days till the date, and a solid "D" holds the
// days since. Each segment is [left, right], relative to the center of a disc of radius 100.
const MARK_RADIUS = 100;
const MARK_CORNER_RADIUS = 5;
const MARK_SEGMENTS = [
  [-93, -80],
  [-70, -51],
  [-41, -15],
  [-5, 100],
];
const ICON_COLORS = [SAGE, LIGHT_SAGE, PALE_SAGE, CREAM];
const LIGHT_SPLASH_COLORS = [PALE_SAGE, LIGHT_SAGE, SAGE, DARK_SAGE];
const DARK_SPLASH_COLORS = [DARK_SAGE, SAGE, LIGHT_SAGE, PALE_SAGE];
const MONOCHROME_COLORS = [WHITE, WHITE, WHITE, WHITE];

// The path is inset by MARK_CORNER_RADIUS; its round-joined stroke restores the size.
function drawSegment([outerLeft, outerRight], color) {
  const radius = MARK_RADIUS - MARK_CORNER_RADIUS;
  const left = outerLeft + MARK_CORNER_RADIUS;
  const right = outerRight - MARK_CORNER_RADIUS;
  const leftY = Math.sqrt(radius ** 2 - left ** 2);
  const rightY = Math.sqrt(radius ** 2 - right ** 2);
  const arc = `A ${radius} ${radius} 0 0 1`;
  return `<path d="M ${left} ${-leftY} ${arc} ${right} ${-rightY} V ${rightY} ${arc} ${left} ${leftY} Z"
    fill="${color}" stroke="${color}" stroke-width="${2 * MARK_CORNER_RADIUS}" stroke-linejoin="round"/>`;
}

/** `diameterFraction` is the disc's diameter as a fraction of the image's width. */
function drawMark(colors, diameterFraction, backgroundColor = 'transparent') {
  const size = (2 * MARK_RADIUS) / diameterFraction;
  const centerX = (MARK_SEGMENTS[0][0] + MARK_RADIUS) / 2;
  return `<svg viewBox="${centerX - size / 2} ${-size / 2} ${size} ${size}" style="background: ${backgroundColor}">
    ${MARK_SEGMENTS.map((segment, index) => drawSegment(segment, colors[index])).join('')}
  </svg>`;
}

// One preview image serves all languages, so its name is a proper noun.
const WIDGET_PREVIEW = `<svg viewBox="0 0 160 160" font-family="Noto Sans">
  <clipPath id="card"><rect width="160" height="160" rx="16"/></clipPath>
  <g clip-path="url(#card)">
    <rect width="160" height="100" fill="#F3E9D6"/>
    <circle cx="120" cy="30" r="12" fill="#EDB879"/>
    <path d="M0 62 C22 58 38 42 50 31 Q56 26 62 31 C84 52 112 62 160 56 V100 H0Z" fill="${PALE_SAGE}"/>
    <path d="M0 74 C40 78 72 68 100 58 S146 52 160 58 V100 H0Z" fill="${LIGHT_SAGE}"/>
    <path d="M0 66 C30 58 60 72 88 78 S140 80 160 74 V100 H0Z" fill="${SAGE}"/>
    <path d="M0 88 C36 92 70 88 100 83 S146 82 160 86 V100 H0Z" fill="${DARK_SAGE}"/>
    <rect y="96" width="160" height="64" fill="${WHITE}"/>
  </g>
  <text x="80" y="117" text-anchor="middle" font-size="13" fill="#2C2C2C">Bali</text>
  <text x="80" y="146" text-anchor="middle" font-size="27" font-weight="700" fill="${DARK_SAGE}">D-5</text>
</svg>`;

const IMAGES = [
  { name: 'icon', size: 1024, svg: drawMark(ICON_COLORS, 0.64, DARK_SAGE) },
  // A launcher shows only the central two thirds of an adaptive icon.
  { name: 'adaptive-icon', size: 1024, svg: drawMark(ICON_COLORS, 0.43) },
  { name: 'monochrome-icon', size: 1024, svg: drawMark(MONOCHROME_COLORS, 0.4) },
  { name: 'notification-icon', size: 96, svg: drawMark(MONOCHROME_COLORS, 0.88) },
  { name: 'splash-light', size: 512, svg: drawMark(LIGHT_SPLASH_COLORS, 0.96) },
  { name: 'splash-dark', size: 512, svg: drawMark(DARK_SPLASH_COLORS, 0.96) },
  { name: 'widget-preview', size: 480, svg: WIDGET_PREVIEW },
];

async function buildFontFace(variant, weight) {
  const fontPath = require.resolve(
    `@expo-google-fonts/noto-sans/${variant}/NotoSans_${variant}.ttf`,
  );
  const fontData = await readFile(fontPath, 'base64');
  return `@font-face { font-family: 'Noto Sans'; font-weight: ${weight}; src: url(data:font/ttf;base64,${fontData}) }`;
}

const styleSheet = `
  ${await buildFontFace('400Regular', 400)}
  ${await buildFontFace('700Bold', 700)}
  body { margin: 0 }
  svg { display: block }`;

const browser = await chromium.launch(getChromiumLaunchOptions());
try {
  const page = await browser.newPage();
  for (const { name, size, svg } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<style>${styleSheet}</style>${svg}`);
    await page.screenshot({
      path: fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)),
      omitBackground: true,
    });
  }
} finally {
  await browser.close();
}
