import {LANGUAGES} from '@exhibition/rules/languages';
import {
  count,
  many,
  maybeText,
  record,
  text,
  yesNo,
} from '../../core/replies.js';

const translated = fields => ({
  ...fields,
  translations: record(
    Object.fromEntries(LANGUAGES.map(tag => [tag, record(fields)])),
  ),
});

const productFields = {
  id: text,
  exhibitorId: text,
  imageUrl: maybeText,
  isNew: yesNo,
  launchDate: maybeText,
};

const tile = record({
  ...productFields,
  companyName: text,
  ...translated({name: text}),
});

export const product = record({
  ...productFields,
  ...translated({name: text, description: text}),
  companyName: text,
  createdAt: text,
  version: count,
});

export const document = record({
  id: text,
  exhibitorId: text,
  ...translated({title: text}),
  fileUrl: text,
  sizeBytes: count,
  version: count,
});

export const category = record({
  id: text,
  ...translated({name: text}),
  version: count,
});

const placed = {id: text, companyName: text, gridX: count, gridY: count};

const dressed = {
  ...placed,
  category: maybeText,
  template: count,
  colorPrimary: text,
  colorSecondary: text,
  logoUrl: maybeText,
  bannerUrl: maybeText,
};

const standFields = {
  ...dressed,
  ...translated({description: text}),
  videoUrl: maybeText,
  published: yesNo,
  updatedAt: text,
  products: many(product),
  documents: many(document),
  staff: many(record({userId: text, name: text})),
};

export const stand = record(standFields);

export const draft = record({
  ...standFields,
  version: count,
  hasChanges: yesNo,
});

export const rosterEntry = record({
  ...placed,
  published: yesNo,
  staffCount: count,
});

export const hallList = record({
  revision: text,
  items: many(
    record({
      ...dressed,
      excerpt: text,
      productCount: count,
      productImages: many(text),
      newestProduct: record({name: text}).nullable(),
    }),
  ),
  categories: many(category),
  newProducts: many(tile),
});

export const standsAndProducts = record({
  exhibitorIds: many(text),
  products: many(tile),
});
