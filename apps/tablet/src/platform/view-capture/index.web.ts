import type { CapturePng } from './types';

const dataUrlOf = (blob: Blob): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

export const capturePng: CapturePng = async (view, { width, height }) => {
  const svg = (view as unknown as HTMLElement).querySelector('svg')!.cloneNode(true) as SVGSVGElement;
  // An SVG that is drawn as an image may load nothing from outside itself.
  for (const picture of svg.querySelectorAll('image'))
    picture.setAttribute('href', await dataUrlOf(await (await fetch(picture.href.baseVal)).blob()));

  const image = new Image();
  image.src = await dataUrlOf(new Blob([new XMLSerializer().serializeToString(svg)], { type: 'image/svg+xml' }));
  await image.decode();
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')!.drawImage(image, 0, 0, width, height);
  return new Uint8Array(await (await canvas.convertToBlob({ type: 'image/png' })).arrayBuffer());
};
