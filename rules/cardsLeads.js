import {string} from 'yup';
import {
  checked,
  choice,
  filled,
  id,
  integer,
  line,
  listOf,
  paragraph,
  shape,
  validate,
} from './schema.js';
import {QUERY_LENGTH} from './standSearch.js';
import {nameKey} from './text.js';

export const LEAD_LIMITS = {rating: 5, tags: 10, tag: 30, note: 2000};

/** How a card reached the stand. All but `visit` are swaps. */
export const LEAD_SOURCES = ['scan', 'stand', 'directory', 'chat', 'visit'];

export const LEAD_SORTS = ['newest', 'oldest', 'rating', 'name'];

const rating = () => integer().min(0).max(LEAD_LIMITS.rating);

export const leadChangeInput = shape({
  rating: rating(),
  tags: listOf(filled(line(LEAD_LIMITS.tag)), LEAD_LIMITS.tags),
  ownerId: id().nullable(),
  note: paragraph(LEAD_LIMITS.note),
  version: integer(),
});

export const leadFilterInput = shape({
  q: line(QUERY_LENGTH),
  source: choice(LEAD_SOURCES),
  minRating: rating(),
  tag: line(LEAD_LIMITS.tag),
  // A colleague's id, or `none`.
  owner: line(36),
  sort: choice(LEAD_SORTS),
});

/** `tags` without those that repeat an earlier one in another case. */
export const distinctTags = tags =>
  tags.filter(
    (tag, index) =>
      tags.findIndex(other => nameKey(other) === nameKey(tag)) === index,
  );

/** The tags in a typed line, parted by the comma or semicolon of any shipped language. */
export const tagsIn = text =>
  distinctTags(
    text
      .split(/[,;،؛、､，；]/)
      .map(tag => tag.trim())
      .filter(Boolean),
  );

/** A lead as its form holds it: the tags in one line, and no owner as an empty one. */
export const typedLeadInput = shape({
  ...leadChangeInput.fields,
  ownerId: string(),
  tags: checked(
    string(),
    'tags',
    text => !validate(leadChangeInput, {tags: tagsIn(text)}).fields,
    {max: LEAD_LIMITS.tags, length: LEAD_LIMITS.tag},
  ),
});
