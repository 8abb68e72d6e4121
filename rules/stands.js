// What exhibitors and organisers may write about stands, products, documents and categories.
import {string} from 'yup';
import {isHexColour} from './colours.js';
import {uploadedFile} from './files.js';
import {TEXT_LIMITS} from './limits.js';
import {httpsLink} from './links.js';
import {
  calendarDate,
  checked,
  filled,
  flag,
  id,
  integer,
  line,
  listOf,
  paragraph,
  shape,
  translationsOf,
} from './schema.js';

export const STAND_LIMITS = {
  products: 30,
  documents: 20,
  documentTitle: 120,
  categories: 100,
  categoryName: 60,
};

/** The booth shapes. A stand's `template` is a position in this list, counted from 1. */
export const TEMPLATES = [
  'shell',
  'corner',
  'island',
  'tower',
  'lounge',
  'theatre',
];

/** The editable fields of a stand that nobody has worked on yet. */
export const blankStand = companyName => ({
  companyName,
  category: null,
  template: 1,
  colorPrimary: '#2C3D5B',
  colorSecondary: '#F2B134',
  logoUrl: null,
  bannerUrl: null,
  description: '',
  videoUrl: null,
  translations: {},
});

export const STAND_FIELDS = Object.keys(blankStand());

/** A form's emptied field means "none". */
const clearable = schema =>
  schema.nullable().transform(value => (value === '' ? null : value));

const colour = () => filled(checked(string(), 'colour', isHexColour));

const standText = {description: paragraph(TEXT_LIMITS.standDescription)};

export const draftInput = shape({
  companyName: filled(line(TEXT_LIMITS.companyName)),
  category: clearable(line(STAND_LIMITS.categoryName)),
  template: integer().min(1).max(TEMPLATES.length),
  colorPrimary: colour(),
  colorSecondary: colour(),
  logoUrl: clearable(uploadedFile()),
  bannerUrl: clearable(uploadedFile()),
  videoUrl: clearable(httpsLink()),
  ...standText,
  translations: translationsOf(standText),
  version: integer(),
});

export const publishInput = shape({version: integer()});

/** The schemas to create and to change a record whose `needed` fields cannot be left empty. */
function inputsFor(fields, needed) {
  const demanding = demand =>
    Object.fromEntries(needed.map(key => [key, demand(fields[key])]));
  return [
    shape({...fields, ...demanding(field => field.required())}),
    shape({...fields, ...demanding(filled), version: integer()}),
  ];
}

const productText = {
  name: line(TEXT_LIMITS.productName),
  description: paragraph(TEXT_LIMITS.productDescription),
};

export const [newProductInput, productChangeInput] = inputsFor(
  {
    ...productText,
    imageUrl: clearable(uploadedFile()),
    isNew: flag(),
    launchDate: clearable(calendarDate()),
    translations: translationsOf(productText),
  },
  ['name'],
);

export const standPositionInput = shape({
  gridX: integer().min(0).required(),
  gridY: integer().min(0).required(),
});

export const productOrderInput = shape({
  productIds: listOf(id(), STAND_LIMITS.products).required(),
});

const documentText = {title: line(STAND_LIMITS.documentTitle)};

export const [newDocumentInput, documentChangeInput] = inputsFor(
  {
    ...documentText,
    fileUrl: uploadedFile(),
    translations: translationsOf(documentText),
  },
  ['title', 'fileUrl'],
);

const categoryText = {name: line(STAND_LIMITS.categoryName)};

export const [newCategoryInput, categoryChangeInput] = inputsFor(
  {...categoryText, translations: translationsOf(categoryText)},
  ['name'],
);

/**
 * `[{key, done}]`: what makes a stand complete. None of it is needed to publish. `languages`
 * are the event's, of which the first is taken to be that of the original text.
 */
export function standChecklist(stand, {languages, categories}) {
  const others = languages.slice(1);
  const steps = {
    logo: stand.logoUrl,
    banner: stand.bannerUrl,
    description: stand.description,
    ...(categories.length > 0 && {category: stand.category}),
    products: stand.products.length > 0,
    documents: stand.documents.length > 0,
    ...(others.length > 0 && {
      translations: others.every(tag => stand.translations[tag]?.description),
    }),
  };
  return Object.entries(steps).map(([key, done]) => ({
    key,
    done: Boolean(done),
  }));
}
