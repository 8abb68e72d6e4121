// The hall list, and the small updates that keep an open copy of it current.

export const byPosition = (a, b) => a.gridY - b.gridY || a.gridX - b.gridX;

const aisleName = row =>
  (row >= 26 ? aisleName(Math.floor(row / 26) - 1) : '') +
  String.fromCharCode(65 + (row % 26));

/** `B3`: the aisle counted from the entrance, then the stand's number in it. */
export const positionLabel = ({gridX, gridY}) =>
  `${aisleName(gridY)}${gridX + 1}`;

// UTF-8 length tracks both what a text costs to send and the width that it takes on a card.
const EXCERPT_BYTES = 100;

const utf8Length = character =>
  [0, 0x80, 0x800, 0x10000].filter(from => character.codePointAt(0) >= from)
    .length;

/** The start of a description, about two lines of a list card, cut between words if it has any. */
export function excerptOf(description) {
  let excerpt = '';
  let bytes = 0;
  for (const character of description.replace(/\s+/g, ' ')) {
    bytes += utf8Length(character);
    if (bytes > EXCERPT_BYTES) {
      return `${excerpt.replace(/ \S{0,15}$/, '')}…`;
    }
    excerpt += character;
  }
  return excerpt;
}

const differs = (a, b) => JSON.stringify(a) !== JSON.stringify(b);

/** What turns the list `before` into `after`. */
export function hallUpdate(before, after) {
  const old = new Map(before.items.map(stand => [stand.id, stand]));
  const kept = new Set(after.items.map(stand => stand.id));
  const changedParts = ['categories', 'newProducts']
    .filter(part => differs(before[part], after[part]))
    .map(part => [part, after[part]]);
  return {
    from: before.revision,
    revision: after.revision,
    items: after.items.filter(stand => differs(stand, old.get(stand.id))),
    removed: [...old.keys()].filter(id => !kept.has(id)),
    ...Object.fromEntries(changedParts),
  };
}

/** The list after `update`, or undefined if it missed an earlier one and must be read again. */
export function applyHallUpdate(list, {from, items, removed, ...parts}) {
  if (list.revision === parts.revision) {
    return list;
  }
  if (list.revision !== from) {
    return undefined;
  }
  const replaced = new Set([...removed, ...items.map(stand => stand.id)]);
  const untouched = list.items.filter(stand => !replaced.has(stand.id));
  return {...list, ...parts, items: [...untouched, ...items].sort(byPosition)};
}
