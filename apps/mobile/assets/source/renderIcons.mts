import { readFileSync, writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';

function readLayer(fileName: string): string {
  return readFileSync(new URL(fileName, import.meta.url), 'utf8');
}

function scaleLayer(layer: string, scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${layer}</g>`;
}

function roundCorners(layer: string): string {
  return `<clipPath id="corners"><rect width="100" height="100" rx="26" /></clipPath>
    <g clip-path="url(#corners)">${layer}</g>`;
}

function renderIcon(fileName: string, sizePixels: number, layers: string[]): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${layers.join('')}</svg>`;
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: sizePixels } }).render();
  writeFileSync(new URL(`../${fileName}`, import.meta.url), image.asPng());
}

const background = readLayer('background.svg');
const bolt = readLayer('bolt.svg');

renderIcon('icon.png', 1024, [background, bolt]);
renderIcon('logo.png', 512, [roundCorners(background), bolt]);
renderIcon('adaptive-background.png', 432, [background]);
// A launcher shows the central 72 dp of a 108 dp adaptive layer.
renderIcon('adaptive-foreground.png', 432, [scaleLayer(bolt, 72 / 108)]);
