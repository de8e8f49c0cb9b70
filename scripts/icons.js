// Draws every icon from one mark, a clock whose hands are a tick: npm run icons
import sharp from 'sharp';

const IRIS = '#463F8F';

// It says nothing of fertility, since anyone may see her home screen.
function picture(ink, ground, scale) {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100" width="1024" height="1024">
    <rect x="-50" y="-50" width="100" height="100" fill="${ground}"/>
    <g transform="scale(${scale})" fill="none" stroke="${ink}" stroke-width="7" stroke-linecap="round" stroke-linejoin="round">
      <circle r="40"/><path d="M-17 -2 L-4 12 L20 -16"/>
    </g></svg>`);
}

const ICONS = [
  ['assets/icon.png', 1024, picture('white', IRIS, 0.7)],
  ['assets/adaptive-icon.png', 1024, picture('white', 'none', 0.55)],
  ['assets/splash.png', 512, picture('#8F88DC', 'none', 1)],
  ['assets/notification-icon.png', 96, picture('white', 'none', 1)],
  ['public/icon-192.png', 192, picture('white', IRIS, 0.7)],
  ['public/icon-512.png', 512, picture('white', IRIS, 0.7)],
];

for (const [path, size, svg] of ICONS) {
  await sharp(svg).resize(size).png({ palette: true }).toFile(`apps/mobile/${path}`);
}
