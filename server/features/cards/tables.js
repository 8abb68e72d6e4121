// The columns of exports. Headings stay in English, so that a CRM's saved mapping keeps working.
import {withoutDirectionMarks} from '@exhibition/rules/cards';

const names = items => items.map(({name}) => name).join('; ');

const meetingLine = ({status, chosenSlot, topic}) =>
  [status, chosenSlot, topic].filter(Boolean).join(' ');

const CARD_COLUMNS = {
  Name: ({card}) => card.name,
  'Job title': ({card}) => card.title,
  Company: ({card}) => card.company,
  Email: ({card}) => card.email,
  Phone: ({card}) => card.phone,
  Website: ({card}) => card.website,
};

function table(columns) {
  const cells = Object.values(columns);
  return {
    headings: Object.keys(columns),
    row: item =>
      cells.map(cellOf => {
        const cell = cellOf(item) ?? '';
        return typeof cell === 'string' ? withoutDirectionMarks(cell) : cell;
      }),
  };
}

export const contactTable = table({
  ...CARD_COLUMNS,
  'Swapped at': contact => contact.swappedAt,
  Note: contact => contact.note,
});

export const leadTable = table({
  'Lead ID': lead => lead.id,
  ...CARD_COLUMNS,
  Source: lead => lead.source,
  'Consent basis': lead => lead.consent.basis,
  'Consent at': lead => lead.consent.at,
  Visits: lead => lead.visits,
  'Last visit at': lead => lead.lastVisitAt,
  'Products viewed': lead => names(lead.products),
  'Documents taken': lead => names(lead.documents),
  Meetings: lead => lead.meetings.map(meetingLine).join('; '),
  Rating: lead => lead.rating || '',
  Tags: lead => lead.tags.join('; '),
  Owner: lead => lead.owner?.name,
  'Team note': lead => lead.note,
});
