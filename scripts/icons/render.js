// Renders mark.svg into the icons and launch screens of the phone and web apps: npm run icons
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import {APP} from '../lib/run.js';

const NAVY = '#2C3D5B';
const IOS = 'ios/Exhibition/Images.xcassets';
const ANDROID = 'android/app/src/main/res';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const LAUNCH_POINTS = 200;

const mark = fs.readFileSync(new URL('mark.svg', import.meta.url), 'utf8');

// A launcher shows the middle 72 of an adaptive icon's 108, so a plain icon is cut the same.
const plainIcon = cornerRadius =>
  mark.replace(
    'viewBox="0 0 108 108">',
    `viewBox="18 18 72 72"><rect x="18" y="18" width="72" height="72" rx="${cornerRadius}" fill="${NAVY}"/>`,
  );

const draw = (svg, pixels) =>
  sharp(Buffer.from(svg), {density: 1200}).resize(pixels);

async function save(picture, file) {
  const target = path.join(APP, file);
  fs.mkdirSync(path.dirname(target), {recursive: true});
  await picture.png({compressionLevel: 9}).toFile(target);
}

// The App Store refuses an icon with an alpha channel.
await save(
  draw(plainIcon(0), 1024).removeAlpha(),
  `${IOS}/AppIcon.appiconset/icon.png`,
);
for (const scale of [2, 3]) {
  await save(
    draw(mark, LAUNCH_POINTS * scale),
    `${IOS}/LaunchMark.imageset/mark@${scale}x.png`,
  );
}
for (const [name, scale] of Object.entries(DENSITIES)) {
  await save(
    draw(plainIcon(16), 48 * scale),
    `${ANDROID}/mipmap-${name}/ic_launcher.png`,
  );
  await save(draw(mark, 108 * scale), `${ANDROID}/mipmap-${name}/mark.png`);
  await save(
    draw(mark, LAUNCH_POINTS * scale),
    `${ANDROID}/drawable-${name}/launch_mark.png`,
  );
}
for (const pixels of [192, 512]) {
  await save(draw(plainIcon(16), pixels), `web/public/icons/${pixels}.png`);
}
await save(draw(plainIcon(0), 512), 'web/public/icons/maskable.png');
