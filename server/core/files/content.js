// Judges an upload by its content, and makes the versions that are kept.
import fs from 'node:fs/promises';
import {fileTypeFromFile} from 'file-type';
import sharp from 'sharp';
import {Refusal} from '@exhibition/rules/errors';
import {UPLOADS, pixelRefusal, typeRefusal} from '@exhibition/rules/files';

// Each picture is seen once, so a cache would only hold memory and deleted files.
sharp.cache(false);

const corrupt = () => new Refusal('invalid_file', {cause: 'corrupt'});

export function refuseWith(refusal) {
  if (refusal) {
    throw refusal;
  }
}

// A PDF ends with a marker. A linearised one has another near its start, and states its length.
function readPdf(bytes) {
  const start = bytes.toString('latin1', 0, 1024);
  const stated = Number(/\/Linearized[^>]*\/L\s+(\d+)/.exec(start)?.[1]);
  if (bytes.lastIndexOf('%%EOF') < 0 || stated > bytes.length) {
    throw corrupt();
  }
  return {type: 'pdf', full: bytes};
}

async function redraw(path, purpose) {
  const {side, thumbSide} = UPLOADS[purpose];
  const within = longest => ({
    width: longest,
    height: longest,
    fit: 'inside',
    withoutEnlargement: true,
  });
  // The limit is ours, to name it in the refusal. Only the header has been read by then.
  // Cameras write files that raise harmless warnings, so only errors count as corruption.
  const source = sharp(path, {limitInputPixels: false, failOn: 'error'});
  const header = await source.metadata();
  refuseWith(pixelRefusal(header));

  const type = purpose === 'logo' && header.format === 'png' ? 'png' : 'jpg';
  const encode = (picture, quality) =>
    type === 'png'
      ? picture.png()
      : picture.flatten({background: 'white'}).jpeg({quality});
  const {data, info} = await encode(
    source.autoOrient().resize(within(side)),
    85,
  ).toBuffer({resolveWithObject: true});
  const thumb = await encode(
    sharp(data).resize(within(thumbSide)),
    78,
  ).toBuffer();
  return {type, width: info.width, height: info.height, full: data, thumb};
}

/** Gives `{type, full, thumb?, width?, height?}` for the file at `path`, or refuses it. */
export async function readContent(path, purpose) {
  const detected = (await fileTypeFromFile(path).catch(() => undefined))?.ext;
  // An animated PNG is a PNG, of which the first frame is kept.
  const found = detected === 'apng' ? 'png' : detected;
  refuseWith(typeRefusal(purpose, found));
  if (found === 'pdf') {
    return readPdf(await fs.readFile(path));
  }
  return redraw(path, purpose).catch(error => {
    throw error instanceof Refusal ? error : corrupt();
  });
}
