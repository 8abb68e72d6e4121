// Finding stands in the hall list, on the device and so offline too.
import {byPosition} from './hall.js';
import {line, shape} from './schema.js';
import {foldForSearch, searchTerms} from './text.js';

export const QUERY_LENGTH = 100;

export const searchInput = shape({q: line(QUERY_LENGTH).required()});

/** Folded `texts` as one. No term holds a space, so none can match across two of them. */
export const searchable = texts =>
  texts.filter(Boolean).map(foldForSearch).join(' ');

/** A field of `record` in the original and in every translation. */
export const inEveryLanguage = (record, field) =>
  [record, ...Object.values(record.translations ?? {})].map(
    texts => texts[field],
  );

export const hasAll = (text, terms) => terms.every(term => text.includes(term));

/** Folds a hall list once, so that a key press only compares. */
export function indexStands({items, categories}) {
  const categoryText = new Map(
    categories.map(category => [
      category.id,
      searchable(inEveryLanguage(category, 'name')),
    ]),
  );
  return items.map(stand => {
    const name = foldForSearch(stand.companyName);
    const rest = searchable([stand.excerpt, stand.newestProduct?.name]);
    return {
      stand,
      name,
      text: `${name} ${categoryText.get(stand.category) ?? ''} ${rest}`,
    };
  });
}

/**
 * The stands of `index` that match: names that start with the query, names that hold it,
 * other text, and last the `serverMatches` (ids). Each group keeps the hall's order.
 */
export function searchStands(
  index,
  {query = '', category, serverMatches = []},
) {
  const terms = searchTerms(query);
  const start = terms.join('');
  const alsoMatching = new Set(serverMatches);
  const [starting, named, described, others] = [[], [], [], []];
  for (const {stand, name, text} of index) {
    if (category && stand.category !== category) {
      continue;
    }
    // The text holds the name, so most stands are settled by this one test.
    if (hasAll(text, terms)) {
      const inName = name.startsWith(start) ? starting : named;
      (hasAll(name, terms) ? inName : described).push(stand);
    } else if (alsoMatching.has(stand.id)) {
      others.push(stand);
    }
  }
  return starting.concat(named, described, others);
}

/** Other stands to see: those of the same category first, and the nearest first. */
export function relatedStands(items, stand, count = 6) {
  const isAlike = other =>
    Boolean(stand.category) && other.category === stand.category;
  const steps = other =>
    Math.abs(other.gridX - stand.gridX) + Math.abs(other.gridY - stand.gridY);
  return items
    .filter(other => other.id !== stand.id)
    .sort(
      (a, b) =>
        isAlike(b) - isAlike(a) || steps(a) - steps(b) || byPosition(a, b),
    )
    .slice(0, count);
}
