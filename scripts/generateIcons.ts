// Draws the logo, a motorhome under a bridge, into both native projects' icons and launch screens.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const BACKGROUND_COLOR = '#1A1A2E';
const ACCENT_COLOR = '#00BFFF';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSET_DIRECTORY = 'ios/Pullthru/Images.xcassets';

/** An Android adaptive icon's canvas. The logo stays inside its safe zone, a circle of diameter 66. */
const CANVAS_SIZE = 108;
const ICON_CROP_SIZE = 76;
const NOTIFICATION_CROP_SIZE = 60;
const LAUNCH_LOGO_SIZE_PT = 288;

const BRIDGE_PATH = 'M25,69 V56 a29,29 0 0 1 58,0 V69 H78.5 V56 a24.5,24.5 0 0 0 -49,0 V69 Z';
const LANE_MARKING_PATH = 'M32,74.5 h11 v3 h-11 Z M48.5,74.5 h11 v3 h-11 Z M65,74.5 h11 v3 h-11 Z';
const MOTORHOME_PATH = [
  'M38,46 H66.5 a3,3 0 0 1 3,3 v0.5 a2,2 0 0 1 -2,2 H65 L68.4,57 L71.6,58 a2,2 0 0 1 1.4,1.9 V63.6 a1.4,1.4 0 0 1 -1.4,1.4',
  'H69.8 a4.8,4.8 0 0 0 -9.6,0 H49.3 a4.8,4.8 0 0 0 -9.6,0 H37 a2,2 0 0 1 -2,-2 V49 a3,3 0 0 1 3,-3 Z',
  'M38.5,51 h8 v5.5 h-8 Z M49,51 h8 v5.5 h-8 Z M60,53 h3.6 l2.5,4.2 H60 Z',
  'M40.9,65.4 a3.6,3.6 0 1 0 7.2,0 a3.6,3.6 0 1 0 -7.2,0 Z M61.4,65.4 a3.6,3.6 0 1 0 7.2,0 a3.6,3.6 0 1 0 -7.2,0 Z',
].join(' ');
const LOGO_SHAPES = [
  { color: '#FFFFFF', pathData: `${BRIDGE_PATH} ${LANE_MARKING_PATH}` },
  { color: ACCENT_COLOR, pathData: MOTORHOME_PATH },
];

function writeOutput(filePath: string, content: string | Buffer): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}

/** Renders the central `cropSize` units of the canvas. */
function renderLogo(sizePx: number, cropSize: number): sharp.Sharp {
  const offset = (CANVAS_SIZE - cropSize) / 2;
  const paths = LOGO_SHAPES.map(({ color, pathData }) => `<path fill="${color}" fill-rule="evenodd" d="${pathData}"/>`);
  const attributes = `width="${sizePx}" height="${sizePx}" viewBox="${offset} ${offset} ${cropSize} ${cropSize}"`;
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${paths.join('')}</svg>`)).png();
}

/** The result has no alpha channel, which the App Store forbids in an icon. */
function renderIcon(sizePx: number): Promise<Buffer> {
  return renderLogo(sizePx, ICON_CROP_SIZE).flatten({ background: BACKGROUND_COLOR }).toBuffer();
}

function buildVectorDrawable(sizeDp: number, cropSize: number): string {
  const offset = (cropSize - CANVAS_SIZE) / 2;
  return [
    '<vector xmlns:android="http://schemas.android.com/apk/res/android"',
    `  android:width="${sizeDp}dp" android:height="${sizeDp}dp"`,
    `  android:viewportWidth="${cropSize}" android:viewportHeight="${cropSize}">`,
    `  <group android:translateX="${offset}" android:translateY="${offset}">`,
    ...LOGO_SHAPES.map(
      ({ color, pathData }) =>
        `    <path android:fillColor="${color}" android:fillType="evenOdd" android:pathData="${pathData}"/>`,
    ),
    '  </group>',
    '</vector>\n',
  ].join('\n');
}

async function writeAndroidResources(): Promise<void> {
  const resources = {
    'drawable/logo.xml': buildVectorDrawable(CANVAS_SIZE, CANVAS_SIZE),
    'drawable/notification_icon.xml': buildVectorDrawable(24, NOTIFICATION_CROP_SIZE),
    'mipmap-xxxhdpi/ic_launcher.png': await renderIcon(192),
    'values/colors.xml': [
      '<resources>',
      `  <color name="brand_background">${BACKGROUND_COLOR}</color>`,
      `  <color name="brand_accent">${ACCENT_COLOR}</color>`,
      '</resources>\n',
    ].join('\n'),
  };
  for (const [name, content] of Object.entries(resources)) {
    writeOutput(path.join(ANDROID_RESOURCE_DIRECTORY, name), content);
  }
}

function writeIosAsset(name: string, contents: object): void {
  const json = JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2);
  writeOutput(path.join(IOS_ASSET_DIRECTORY, name, 'Contents.json'), `${json}\n`);
}

function writeIosImage(name: string, png: Buffer, properties: object): void {
  writeOutput(path.join(IOS_ASSET_DIRECTORY, name, 'image.png'), png);
  writeIosAsset(name, { images: [{ filename: 'image.png', idiom: 'universal', ...properties }] });
}

async function writeIosAssets(): Promise<void> {
  writeIosImage('AppIcon.appiconset', await renderIcon(1024), { platform: 'ios', size: '1024x1024' });
  writeIosImage('LaunchLogo.imageset', await renderLogo(3 * LAUNCH_LOGO_SIZE_PT, CANVAS_SIZE).toBuffer(), {
    scale: '3x',
  });
  const [red, green, blue] = [1, 3, 5].map((index) => `0x${BACKGROUND_COLOR.slice(index, index + 2)}`);
  writeIosAsset('LaunchBackground.colorset', {
    colors: [
      { idiom: 'universal', color: { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } } },
    ],
  });
}

void Promise.all([writeAndroidResources(), writeIosAssets()]);
