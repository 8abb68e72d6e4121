import {PDFDocument, PageSizes, StandardFonts, rgb} from 'pdf-lib';
import sharp from 'sharp';
import {showName} from '../content/index.js';
import {channels, coloursOf} from './paints.js';
import {bannerSvg, logoSvg, productSvg} from './pictures.js';

// In points, measured up from the foot of the page.
const [WIDTH, HEIGHT] = PageSizes.A4;
const MARGIN = 44;
const GAP = 18;
const BANNER_FOOT = HEIGHT - WIDTH / 2;
const TITLE_HEIGHT = 84;
const TITLE_FOOT = BANNER_FOOT - TITLE_HEIGHT;
const LOGO_SIDE = 56;
const PRODUCTS_TOP = TITLE_FOOT - 104;
const FOOTER_HEIGHT = 40;
const PIXELS_PER_POINT = 1.5;

const pdfColour = hex => rgb(...channels(hex).map(value => value / 255));

/** A blank A4 page with the three things that a brochure puts on it. */
async function openSheet(document) {
  const page = document.addPage(PageSizes.A4);
  const regular = await document.embedFont(StandardFonts.Helvetica);
  const heavy = await document.embedFont(StandardFonts.HelveticaBold);
  return {
    band: (y, height, colour) =>
      page.drawRectangle({
        x: 0,
        y,
        width: WIDTH,
        height,
        color: pdfColour(colour),
      }),
    text: (text, {colour, bold, size, ...place}) =>
      page.drawText(text, {
        ...place,
        size,
        lineHeight: size * 1.4,
        font: bold ? heavy : regular,
        color: pdfColour(colour),
      }),
    async picture(svg, box) {
      const jpeg = await sharp(Buffer.from(svg))
        .resize(Math.round(box.width * PIXELS_PER_POINT))
        .jpeg({quality: 88, chromaSubsampling: '4:4:4'})
        .toBuffer();
      // pdf-lib reads from the start of the underlying memory, so it gets a copy of its own.
      page.drawImage(await document.embedJpg(new Uint8Array(jpeg)), box);
    },
  };
}

async function drawHeader(sheet, stand, colours) {
  await sheet.picture(bannerSvg(stand), {
    x: 0,
    y: BANNER_FOOT,
    width: WIDTH,
    height: WIDTH / 2,
  });
  sheet.band(TITLE_FOOT, TITLE_HEIGHT, colours.mainDark);
  sheet.band(TITLE_FOOT - 4, 4, colours.accent);
  await sheet.picture(logoSvg(stand), {
    x: MARGIN,
    y: TITLE_FOOT + (TITLE_HEIGHT - LOGO_SIDE) / 2,
    width: LOGO_SIDE,
    height: LOGO_SIDE,
  });
  sheet.text(stand.companyName, {
    x: MARGIN + LOGO_SIDE + GAP,
    y: TITLE_FOOT + 32,
    size: 28,
    bold: true,
    colour: colours.white,
  });
  sheet.text(stand.description, {
    x: MARGIN,
    y: TITLE_FOOT - 44,
    maxWidth: WIDTH - 2 * MARGIN,
    size: 13,
    colour: colours.ink,
  });
}

async function drawProducts(sheet, stand, colours) {
  const side = (WIDTH - 2 * MARGIN + GAP) / stand.products.length - GAP;
  const y = PRODUCTS_TOP - side;
  for (const [column, product] of stand.products.entries()) {
    const x = MARGIN + column * (side + GAP);
    await sheet.picture(productSvg(stand, product), {
      x,
      y,
      width: side,
      height: side,
    });
    sheet.text(product.name, {
      x,
      y: y - 22,
      size: 11,
      bold: true,
      colour: colours.mainDark,
    });
    sheet.text(product.description, {
      x,
      y: y - 40,
      maxWidth: side,
      size: 10,
      colour: colours.ink,
    });
  }
}

/** Resolves to a one-page A4 PDF. It is in English, as Helvetica has only Latin letters. */
export async function brochurePdf(stand) {
  const document = await PDFDocument.create();
  document.setTitle(`${stand.companyName} brochure`);
  document.setLanguage('en');
  const sheet = await openSheet(document);
  const colours = coloursOf(stand);
  await drawHeader(sheet, stand, colours);
  await drawProducts(sheet, stand, colours);
  sheet.band(0, FOOTER_HEIGHT, colours.mainPale);
  sheet.text(`Meet ${stand.staffName} on our stand at ${showName}.`, {
    x: MARGIN,
    y: 16,
    size: 11,
    colour: colours.ink,
  });
  return Buffer.from(await document.save());
}
