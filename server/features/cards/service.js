import {createCodes} from './codes.js';
import {createConsent} from './consent.js';
import {createContacts} from './contacts.js';
import {createDirectory} from './directory.js';
import {createLeads} from './leads.js';
import {PHOTO_OWNER, createOwnCards, ownerOfPhoto} from './ownCard.js';
import {cardsPrivacy} from './privacy.js';
import {createSwaps} from './swaps.js';
import {createVcards} from './vcard.js';
import {createVisitors} from './visitors.js';

export function createCards(services) {
  const ownCards = createOwnCards(services);
  const consent = createConsent(services);
  const codes = createCodes(services, ownCards);
  const directory = createDirectory(services, ownCards);
  const contacts = createContacts(services, {ownCards, consent});
  const leads = createLeads(services);

  services.files.ownedBy(PHOTO_OWNER, {
    canRead: (caller, file) => consent.maySee(caller, ownerOfPhoto(file)),
  });

  return {
    ...cardsPrivacy(services, contacts),
    areContacts: consent.areContacts,
    isLeadOf: consent.isLeadOf,
    ownCards,
    codes,
    directory,
    swaps: createSwaps(services, {ownCards, codes, consent, directory}),
    contacts,
    leads,
    visitors: createVisitors(services, leads),
    vcards: createVcards(services),
  };
}
