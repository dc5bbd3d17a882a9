import { concatBytes, encodeInteger } from '../test/support/media/bytes';
import { buildJpeg } from '../test/support/media/jpeg';
import type { SampleFile } from './sampleFiles';

const WIDTH = 640;
const HEIGHT = 480;

/** Draws hills under a sun; `seed` varies the colours and shapes. */
function drawLandscape(seed: number): OffscreenCanvas {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');

  const hue = (200 + seed * 47) % 360;
  const sky = context.createLinearGradient(0, 0, 0, HEIGHT);
  sky.addColorStop(0, `hsl(${hue} 50% 58%)`);
  sky.addColorStop(0.7, 'hsl(36 90% 82%)');
  context.fillStyle = sky;
  context.fillRect(0, 0, WIDTH, HEIGHT);

  context.fillStyle = 'hsl(44 100% 92%)';
  context.arc(150 + ((seed * 97) % 340), 170, 46, 0, 2 * Math.PI);
  context.fill();

  for (let layer = 0; layer < 3; layer += 1) {
    context.fillStyle = `hsl(${hue + 20} 28% ${48 - layer * 13}%)`;
    context.beginPath();
    context.moveTo(0, HEIGHT);
    for (let x = 0; x <= WIDTH; x += 16) {
      context.lineTo(
        x,
        270 + layer * 65 + 34 * Math.sin(x / (70 + layer * 30) + seed + layer),
      );
    }
    context.lineTo(WIDTH, HEIGHT);
    context.fill();
  }
  return canvas;
}

export async function createSampleContent(
  { name, exifDate }: SampleFile,
  seed: number,
): Promise<Blob> {
  if (/\.png$/i.test(name)) return drawLandscape(seed).convertToBlob();
  if (/\.jpe?g$/i.test(name)) {
    const jpeg = await drawLandscape(seed).convertToBlob({
      type: 'image/jpeg',
    });
    const image = new Uint8Array(await jpeg.slice(2).arrayBuffer());
    return new Blob([
      buildJpeg(exifDate ? { original: exifDate } : null, { image }),
    ]);
  }
  // The app never opens a video, so a container header without frames is enough.
  if (/\.(mp4|mov)$/i.test(name))
    return new Blob([concatBytes(encodeInteger(16, 4), 'ftypisom\0\0\0\0')]);
  return new Blob([`Sample file ${name}\n`]);
}
