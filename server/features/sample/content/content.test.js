import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DEFAULT_LANGUAGE, LANGUAGES} from '@exhibition/rules/languages';
import {TEXT_LIMITS} from '@exhibition/rules/limits';
import {STAND_LIMITS} from '@exhibition/rules/stands';
import {countCharacters} from '@exhibition/rules/text';
import {PDFDocument} from 'pdf-lib';
import sharp from 'sharp';
import {bannerSvg, brochurePdf, logoSvg, productSvg} from '../art/index.js';
import {categories, languages, showName, stands} from './index.js';

function assertFits(text, limit, label) {
  assert.ok(text, `${label} is missing`);
  assert.ok(countCharacters(text) <= limit, `${label} is too long`);
}

function assertFitsInEveryLanguage(record, field, limit, tags = languages) {
  for (const language of tags) {
    const version =
      language === DEFAULT_LANGUAGE ? record : record.translations[language];
    assertFits(version?.[field], limit, `${language} of "${record[field]}"`);
  }
}

async function assertRenders(svg, size, label) {
  // The renderer skips an unknown paint or part without complaint.
  assert.doesNotMatch(svg, /undefined|<text|<filter/, label);
  for (const [, id] of svg.matchAll(/href="#([\w-]+)"/g)) {
    assert.ok(svg.includes(`id="${id}"`), `${label} needs the part ${id}`);
  }
  const {data, info} = await sharp(Buffer.from(svg))
    .extractChannel('alpha')
    .raw()
    .toBuffer({resolveWithObject: true});
  assert.deepEqual([info.width, info.height], size, label);
  assert.ok(!data.includes(0), `${label} has a hole in its background`);
}

test('the sample show keeps to the limits in every language', () => {
  assertFits(showName, TEXT_LIMITS.eventName, 'the show name');
  for (const category of categories) {
    assertFitsInEveryLanguage(
      category,
      'name',
      STAND_LIMITS.categoryName,
      LANGUAGES,
    );
  }
  for (const stand of stands) {
    assertFits(stand.companyName, TEXT_LIMITS.companyName, stand.key);
    assertFits(stand.staffName, TEXT_LIMITS.personName, `${stand.key} staff`);
    assertFitsInEveryLanguage(
      stand,
      'description',
      TEXT_LIMITS.standDescription,
    );
    for (const product of stand.products) {
      assertFitsInEveryLanguage(product, 'name', TEXT_LIMITS.productName);
      assertFitsInEveryLanguage(
        product,
        'description',
        TEXT_LIMITS.productDescription,
      );
    }
  }
});

test('every sample picture and brochure renders', async () => {
  for (const stand of stands) {
    const [brochure] = await Promise.all([
      brochurePdf(stand),
      assertRenders(logoSvg(stand), [512, 512], `${stand.key} logo`),
      assertRenders(bannerSvg(stand), [1600, 800], `${stand.key} banner`),
      ...stand.products.map(product =>
        assertRenders(productSvg(stand, product), [800, 800], product.name),
      ),
    ]);
    assert.equal((await PDFDocument.load(brochure)).getPageCount(), 1);
  }
});
