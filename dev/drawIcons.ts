// Renders the app's icons from the brand mark. Run with `npx tsx dev/drawIcons.ts` from the repository root.
import sharp from 'sharp';

const OUTPUT_DIRECTORY = 'packages/cuelamp-app/sources/assets/images';
const BLACK = '#111114';
const WHITE = '#FFFFFF';
const RED = '#F0392B';

/** `padding` is in the units of the 100-unit mark. */
const IMAGES = [
    { name: 'icon', size: 1024, padding: 32, ring: WHITE, dot: RED, background: BLACK },
    { name: 'icon-adaptive', size: 1024, padding: 62, ring: WHITE, dot: RED },
    { name: 'icon-monochrome', size: 1024, padding: 62, ring: WHITE, dot: WHITE },
    { name: 'icon-notification', size: 96, padding: 6, ring: WHITE, dot: WHITE },
    { name: 'splash-light', size: 512, padding: 24, ring: BLACK, dot: RED },
    { name: 'splash-dark', size: 512, padding: 24, ring: WHITE, dot: RED },
    { name: 'favicon', size: 64, padding: 16, ring: WHITE, dot: RED, background: BLACK },
];

for (const { name, size, padding, ring, dot, background } of IMAGES) {
    const extent = 100 + 2 * padding;
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${-padding} ${-padding} ${extent} ${extent}">
        <path d="M80.6 24.3A40 40 0 1 0 80.6 75.7" fill="none" stroke="${ring}" stroke-width="13" stroke-linecap="round"/>
        <circle cx="50" cy="50" r="17" fill="${dot}"/></svg>`;
    await sharp(Buffer.from(svg))
        .flatten(background ? { background } : false)
        .png()
        .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}
