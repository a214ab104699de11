import sharp from 'sharp';
import { logoShapes } from '../../src/components/artwork/logoShapes';
import { fixedColors } from '../../src/styles/colors';

type LogoShape = (typeof logoShapes)[number];

/** Sizes are in density-independent pixels. */
export interface LogoImage {
  canvasSize: number;
  logoSize: number;
  /** Fills the canvas with the brand color. `cornerRadius` is a fraction of `canvasSize`. */
  background?: { cornerRadius: number };
  /** White on transparent, for the icons that Android tints. */
  isMonochrome?: boolean;
  isRingOmitted?: boolean;
}

const logoViewBoxSize = 100;

export function renderLogoPng(image: LogoImage, scale: number): Promise<Buffer> {
  const bitmap = sharp(Buffer.from(buildSvg(image, image.canvasSize * scale)));
  // The App Store rejects an icon with an alpha channel.
  const isOpaque = image.background?.cornerRadius === 0;
  return (isOpaque ? bitmap.removeAlpha() : bitmap).png({ compressionLevel: 9 }).toBuffer();
}

function buildSvg(image: LogoImage, pixelSize: number): string {
  const size = (logoViewBoxSize * image.canvasSize) / image.logoSize;
  const origin = -size / 2;
  const canvas = `x="${origin}" y="${origin}" width="${size}" height="${size}"`;
  const shapes = logoShapes.filter(
    shape => !(image.isRingOmitted && shape.stroke === fixedColors.turquoise),
  );

  const elements = [];
  if (image.background) {
    const radius = image.background.cornerRadius * size;
    elements.push(`<rect ${canvas} rx="${radius}" fill="${fixedColors.brandBackground}"/>`);
  }
  if (image.isMonochrome) {
    elements.push(`<mask id="logo">${shapes.map(toMaskShape).map(buildPath).join('')}</mask>`);
    elements.push(`<rect ${canvas} fill="white" mask="url(#logo)"/>`);
  } else {
    elements.push(...shapes.map(buildPath));
  }
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}"
    viewBox="${origin} ${origin} ${size} ${size}" stroke-linecap="round" stroke-linejoin="round">
    ${elements.join('')}</svg>`;
}

function buildPath({ d, fill, stroke = 'none', strokeWidth = 0 }: LogoShape): string {
  return `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`;
}

function toMaskShape({ d, fill, stroke, strokeWidth = 0 }: LogoShape): LogoShape {
  return { d, strokeWidth, fill: toMaskColor(fill), stroke: toMaskColor(stroke) };
}

/** A shape in the background color, such as the tick, is cut out of the mask. */
function toMaskColor(color = 'none'): string {
  if (color === 'none') {
    return color;
  }
  return color === fixedColors.brandBackground ? 'black' : 'white';
}
