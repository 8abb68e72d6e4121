const isRecord = value => typeof value === 'object' && value !== null;

// A form holds '' where the server holds null or nothing.
const same = (first, second) => (first ?? '') === (second ?? '');

function mergeInto(conflicts, prefix, base, mine, theirs) {
  const keys = Object.keys({...base, ...mine, ...theirs});
  return Object.fromEntries(
    keys.map(key => {
      const path = prefix + key;
      const sides = [base?.[key], mine?.[key], theirs?.[key]];
      if (sides.some(isRecord)) {
        return [key, mergeInto(conflicts, `${path}.`, ...sides)];
      }
      const [before, my, their] = sides;
      if (same(my, before)) {
        return [key, their === undefined && my !== undefined ? '' : their];
      }
      if (!same(their, before) && !same(their, my)) {
        conflicts.push({path, mine: my ?? '', theirs: their ?? ''});
      }
      return [key, my];
    }),
  );
}

/**
 * Joins my edits of `base` with those that a colleague saved meanwhile, field by field and
 * language by language. Where both changed one field, `merged` holds mine and `conflicts`
 * holds both as `{path, mine, theirs}`, with a path such as `translations.de.description`.
 */
export function mergeEdits(base, mine, theirs) {
  const conflicts = [];
  return {merged: mergeInto(conflicts, '', base, mine, theirs), conflicts};
}

/** Whether `edited` says anything else than `base`. Empty, null and absent are alike. */
export const hasEdits = (base, edited) =>
  isRecord(base) || isRecord(edited)
    ? Object.keys({...base, ...edited}).some(key =>
        hasEdits(base?.[key], edited?.[key]),
      )
    : !same(base, edited);
