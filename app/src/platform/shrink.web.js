import {MEDIA_TYPES} from '@exhibition/rules/files';

export async function shrinkJpeg(file, side, quality) {
  const bitmap = await window.createImageBitmap(file.blob);
  const scale = side / Math.max(bitmap.width, bitmap.height);
  const [width, height] = [bitmap.width, bitmap.height].map(length =>
    Math.ceil(length * scale),
  );
  const canvas = new window.OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return {
    ...file,
    blob: await canvas.convertToBlob({type: MEDIA_TYPES.jpg, quality}),
  };
}
