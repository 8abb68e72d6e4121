import sharp from 'sharp';
import {DAY, dayOf} from '@exhibition/rules/time';
import {bannerSvg, brochurePdf, logoSvg, productSvg} from './art/index.js';
import {categories, stands} from './content/index.js';

const BROCHURE = {
  title: 'Product brochure',
  translations: {
    de: {title: 'Produktbroschüre'},
    ar: {title: 'كتيّب المنتجات'},
    ja: {title: '製品カタログ'},
  },
};

async function uploadArt({files}, caller, stand) {
  const upload = async (purpose, bytes) =>
    (await files.storeBytes(caller, purpose, await bytes, stand.key)).url;
  const drawn = svg => sharp(Buffer.from(svg));
  const photo = svg =>
    drawn(svg).jpeg({quality: 95, optimiseCoding: false}).toBuffer();
  const [logoUrl, bannerUrl, brochureUrl, ...imageUrls] = await Promise.all([
    upload('logo', drawn(logoSvg(stand)).png().toBuffer()),
    upload('banner', photo(bannerSvg(stand))),
    upload('document', brochurePdf(stand)),
    ...stand.products.map(product =>
      upload('product', photo(productSvg(stand, product))),
    ),
  ]);
  return {logoUrl, bannerUrl, brochureUrl, imageUrls};
}

async function dress(services, caller, stand) {
  const {drafts, products, documents} = services.stands;
  const {logoUrl, bannerUrl, brochureUrl, imageUrls} = await uploadArt(
    services,
    caller,
    stand,
  );
  const {template, colorPrimary, colorSecondary, description, translations} =
    stand;
  const category = categories.find(({key}) => key === stand.category).name;
  await drafts.save(caller, {
    template,
    colorPrimary,
    colorSecondary,
    description,
    translations,
    category,
    logoUrl,
    bannerUrl,
  });

  const inDays = days =>
    dayOf(services.clock.now() + days * DAY, caller.event.timezone);
  const entries = stand.products.map((product, index) => ({
    name: product.name,
    description: product.description,
    translations: product.translations,
    isNew: product.isNew,
    launchDate:
      product.launchInDays === undefined ? null : inDays(product.launchInDays),
    imageUrl: imageUrls[index],
  }));
  // The banner shows the first product, so on a hall card the other two stand beside it.
  for (const entry of [...entries.slice(1), entries[0]]) {
    await products.create(caller, entry);
  }
  await documents.create(caller, {...BROCHURE, fileUrl: brochureUrl});
  await drafts.publish(caller);
}

/** Dresses the sample's stands. `staff[i]` is a caller who works at `stands[i]` of the content. */
export async function dressSampleStands(services, {organiser, staff}) {
  for (const {name, translations} of categories) {
    await services.stands.categories.create(organiser, {name, translations});
  }
  await Promise.all(
    stands.map((stand, index) => dress(services, staff[index], stand)),
  );
}
