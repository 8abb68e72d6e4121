import {invalidField} from '@exhibition/rules/errors';
import {hasEdits} from '@exhibition/rules/merge';
import {STAND_FIELDS, blankStand} from '@exhibition/rules/stands';
import {nameKey} from '@exhibition/rules/text';
import {requireVersion} from '../../core/replies.js';
import {
  asFileOwner,
  categoriesOf,
  filledTranslations,
  fromRow,
  toRow,
} from './rows.js';

const PICTURES = {logoUrl: 'logo', bannerUrl: 'banner'};

/** The editable fields as last saved, less a category that has since been deleted. */
async function draftOf(trx, stand) {
  const draft = {...blankStand(stand.companyName), ...JSON.parse(stand.draft)};
  const categories = draft.category
    ? await categoriesOf(trx, stand.eventId)
    : [];
  const isOffered = categories.some(({id}) => id === draft.category);
  return {...draft, category: isOffered ? draft.category : null};
}

/** The stand as it would be if it were published now. */
export async function previewOf(trx, stand) {
  const draft = await draftOf(trx, stand);
  const hasChanges =
    !stand.published ||
    STAND_FIELDS.some(field => hasEdits(stand[field], draft[field]));
  return {...stand, ...draft, hasChanges};
}

async function categoryId(trx, eventId, idOrName) {
  const category = (await categoriesOf(trx, eventId)).find(
    ({id, name}) => id === idOrName || nameKey(name) === nameKey(idOrName),
  );
  if (!category) {
    throw invalidField('category', 'not_allowed');
  }
  return category.id;
}

export function createDrafts({clock, files}, changeStand) {
  async function update(trx, stand, columns) {
    const row = await trx
      .updateTable('exhibitors')
      .set(columns)
      .where('id', '=', stand.id)
      .returningAll()
      .executeTakeFirst();
    return previewOf(trx, fromRow(row));
  }

  async function edited(trx, caller, stand, changes) {
    const draft = {...(await draftOf(trx, stand)), ...changes};
    if (changes.category) {
      draft.category = await categoryId(trx, stand.eventId, changes.category);
    }
    for (const [field, purpose] of Object.entries(PICTURES)) {
      if (changes[field]) {
        await files.attach(trx, caller, asFileOwner(stand.id), {
          url: changes[field],
          purpose,
          field,
        });
      }
    }
    return {...draft, translations: filledTranslations(draft.translations)};
  }

  return {
    save: (caller, {version, ...changes}) =>
      changeStand(
        caller,
        async (trx, stand) => {
          requireVersion(stand, version);
          const draft = await edited(trx, caller, stand, changes);
          return update(trx, stand, {
            draft: JSON.stringify(draft),
            version: stand.version + 1,
          });
        },
        () => false,
      ),

    publish: (caller, {version} = {}) =>
      changeStand(
        caller,
        async (trx, stand) => {
          requireVersion(stand, version);
          const draft = toRow(await draftOf(trx, stand));
          return update(trx, stand, {
            ...draft,
            published: 1,
            publishedAt: clock.iso(),
          });
        },
        () => true,
      ),

    unpublish: caller =>
      changeStand(caller, (trx, stand) => update(trx, stand, {published: 0})),
  };
}
