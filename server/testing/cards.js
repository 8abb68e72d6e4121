import {randomUUID} from 'node:crypto';
import {toIso} from '@exhibition/rules/time';
import {createShow} from './show.js';

/** A show whose people can also do what cards are for. */
export async function cardShow(server) {
  const show = await createShow(server);

  function equip(person) {
    const at = how => (method, path, body) =>
      person[how](method, `${show.path}${path}`, body);
    const [does, fails] = [at('must'), at('refusal')];
    const code = async () => (await does('POST', '/card/code')).code;
    const report = (type, exhibitorId, more) =>
      person.must('POST', '/analytics', {
        eventId: show.id,
        events: [
          {
            id: randomUUID(),
            type,
            exhibitorId,
            at: toIso(server.now()),
            ...more,
          },
        ],
      });
    const leadsPath = `/exhibitors/${person.exhibitorId}/leads`;
    return {
      ...person,
      does,
      fails,
      tries: at('call'),
      code,
      leadsPath,
      edit: fields => does('PUT', '/card', fields),
      ask: target => does('POST', '/swaps', target),
      scan: async other => does('POST', '/swaps', {code: await other.code()}),
      visit: ({exhibitorId}, more) => report('stand_visit', exhibitorId, more),
      view: ({exhibitorId, id}) =>
        report('product_view', exhibitorId, {productId: id}),
      contacts: async () => (await does('GET', '/contacts')).items,
      leads: async (query = '') => (await does('GET', leadsPath + query)).items,
    };
  }

  return {
    ...show,
    equip,
    async visitor(name, card) {
      const visitor = equip(await show.join('visitor', {name}));
      if (card) {
        await visitor.edit(card);
      }
      return visitor;
    },
    stand: async (company, name, draft) =>
      equip(await show.openStand(company, draft, {name})),
    colleague: async (company, name) =>
      equip(await show.join('exhibitor', {company, name})),
  };
}

export const namesOf = items => items.map(item => (item.card ?? item).name);
