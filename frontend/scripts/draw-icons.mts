import sharp from 'sharp';
import { markStrokes, markStrokeWidth } from '../src/theme/mark';

const icons = [
  { name: 'icon', size: 1024, margin: 10, ink: '#00FF88', ground: '#07070F' },
  { name: 'favicon', size: 96, margin: 2, ink: '#00FF88', ground: '#07070F' },
  { name: 'adaptive-icon', size: 1024, margin: 22, ink: '#00FF88', ground: 'none' },
  { name: 'splash', size: 512, margin: 8, ink: '#00FF88', ground: 'none' },
  { name: 'notification-icon', size: 96, margin: 2, ink: '#FFFFFF', ground: 'none' },
];

for (const { name, size, margin, ink, ground } of icons) {
  const side = 48 + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${side} ${side}">
    <rect width="${side}" height="${side}" fill="${ground}"/>
    <path d="${markStrokes.join('')}" transform="translate(${margin} ${margin})" fill="none" stroke="${ink}"
      stroke-width="${markStrokeWidth}" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
  await sharp(Buffer.from(svg)).png({ palette: true }).toFile(`assets/${name}.png`);
}
