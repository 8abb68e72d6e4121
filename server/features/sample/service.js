import {DAY, HOUR, toIso} from '@exhibition/rules/time';
import {found} from '../../core/replies.js';

const MILESTONE = 'sampleShow';
const LIVE_FOR = 30 * DAY;

// example.com is reserved, so no mail to these people can reach anyone.
export const SAMPLE_ADDRESSES = {
  organiser: 'organiser@sample.example.com',
  exhibitor: 'exhibitor@sample.example.com',
  visitor: 'visitor@sample.example.com',
};

export function createSample(services) {
  const {db, clock, access} = services;

  const find = () =>
    db
      .selectFrom('events')
      .select(['id', 'name'])
      .where('isSample', '=', 1)
      .executeTakeFirst();

  const wasMade = () =>
    db
      .selectFrom('milestones')
      .select('name')
      .where('name', '=', MILESTONE)
      .executeTakeFirst();

  async function openShow(name, languages) {
    const {accounts, events} = services;
    const email = SAMPLE_ADDRESSES.organiser;
    const users = await accounts.findOrCreate(
      db,
      [{email, name: 'Olivia Hart'}],
      null,
    );
    const userId = users.get(email).id;
    const start = Math.floor(clock.now() / HOUR) * HOUR;
    const {id} = await events.create(userId, {
      name,
      status: 'open',
      startsAt: toIso(start - 2 * DAY),
      endsAt: toIso(start + LIVE_FOR),
      timezone: 'Europe/Berlin',
      languages,
      isSample: 1,
    });
    return access.enter({userId}, id);
  }

  async function build() {
    // Loaded here, since most starts never need the content and its artwork.
    const {languages, showName, stands} = await import('./content/index.js');
    const {dressSampleStands} = await import('./stands.js');
    const {addSampleSeminars} = await import('./seminars.js');
    const {addSampleHistory} = await import('./statsHistory.js');
    const {accounts, events} = services;
    const organiser = await openShow(showName, languages);
    const invite = invitee => events.invitations.invite(organiser, invitee);

    const staff = [];
    for (const [index, {key, staffName, companyName}] of stands.entries()) {
      const email =
        index === 0 ? SAMPLE_ADDRESSES.exhibitor : `${key}@sample.example.com`;
      const {userId} = await invite({
        email,
        name: staffName,
        role: 'exhibitor',
        company: companyName,
      });
      staff.push(await access.enter({userId}, organiser.eventId));
    }
    await dressSampleStands(services, {organiser, staff});
    await addSampleSeminars(services, {organiser, staff});
    await addSampleHistory(services, organiser.event);
    await invite({
      email: SAMPLE_ADDRESSES.visitor,
      name: 'Noor Haddad',
      company: 'Haddad Interiors',
    });

    const issued = await events.credentials.issue(organiser, {});
    issued.push(await accounts.reissueByEmail(SAMPLE_ADDRESSES.organiser));
    const signIns = Object.entries(SAMPLE_ADDRESSES).map(([role, email]) => ({
      role,
      email,
      password: issued.find(item => item.email === email).password,
    }));
    return {name: showName, company: stands[0].companyName, signIns};
  }

  async function manageable({userId, isAdmin}) {
    const show = found(await find());
    const caller = !isAdmin && (await access.enter({userId}, show.id));
    return found((isAdmin || caller.role === 'organiser') && show);
  }

  return {
    find,
    manageable,

    /**
     * Makes the sample show if there has never been an event, and gives its sign-ins. Call
     * its `keep` when they are about to be shown.
     */
    async makeOnce() {
      if (await wasMade()) {
        return undefined;
      }
      // A start that failed, say on a taken port, left a show whose passwords nobody saw.
      const unfinished = await find();
      if (unfinished) {
        await services.events.remove(unfinished.id);
      }
      if (await db.selectFrom('events').select('id').executeTakeFirst()) {
        return undefined;
      }
      const keep = () =>
        db
          .insertInto('milestones')
          .values({name: MILESTONE, at: clock.iso()})
          .execute();
      return {...(await build()), keep};
    },

    async remove(caller) {
      await services.events.remove((await manageable(caller)).id);
    },
  };
}
