import {createCategories} from './categories.js';
import {createChanges} from './changes.js';
import {DOCUMENTS, PRODUCTS, createContent} from './content.js';
import {createDrafts} from './drafts.js';
import {createHallFeed} from './hallFeed.js';
import {createHallLists, listKey} from './hallList.js';
import {createPlacement} from './placement.js';
import {standsPrivacy} from './privacy.js';
import {createReading} from './reading.js';
import {createRoster} from './roster.js';
import {createSaved} from './saved.js';
import {createSearch} from './search.js';

// A change that visitors can see is published as `hall:changed {eventId, exhibitorId?}`,
// on which each cache drops its own entries and the feed tells open halls.
export function createStands(services) {
  const changeStand = createChanges(services);
  const drafts = createDrafts(services, changeStand);
  const reading = createReading(services);
  const lists = createHallLists(services);
  const feed = createHallFeed(services, lists);
  return {
    ...createPlacement(services),
    ...reading,
    ...feed,
    ...standsPrivacy(services),
    packedHall: async (eventId, language) =>
      (await lists.get(listKey(eventId, language))).packed(),
    search: createSearch(services, lists),
    drafts,
    products: createContent(services, changeStand, PRODUCTS),
    documents: createContent(services, changeStand, DOCUMENTS),
    categories: createCategories(services),
    saved: createSaved(services, reading),
    roster: createRoster(services, drafts),
  };
}
