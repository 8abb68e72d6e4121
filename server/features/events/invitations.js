import {Refusal, invalidField} from '@exhibition/rules/errors';
import {nameKey} from '@exhibition/rules/text';
import {lockEvent} from '../../core/access.js';
import {inBatches} from '../../core/database.js';
import {found, requireVersion} from '../../core/replies.js';
import {createInvitationList} from './invitationList.js';
import {planInvitation} from './invitationPlan.js';
import {
  eventsRunBy,
  invitationDetails,
  newInvitation,
  organisers,
  saveEvent,
} from './rows.js';

const isChange = ({outcome}) => outcome === 'new' || outcome === 'updated';

// Staff stay with their stand, even a renamed one, until their company or role changes.
const keepsStand = ({existing, company}) =>
  existing?.exhibitorId && nameKey(existing.company) === nameKey(company);

export function createInvitations(services) {
  const {db, clock, access, sessions, mail} = services;
  const list = createInvitationList(services);

  const ofEvent = (trx, eventId) =>
    trx.selectFrom('invitations').selectAll().where('eventId', '=', eventId);

  const findOne = (trx, eventId, column, value) =>
    ofEvent(trx, eventId).where(column, '=', value).executeTakeFirst();

  /** Runs `work` under the event's lock, and announces what it notes in `changed`. */
  async function underLock(eventId, work) {
    const changed = {userIds: [], sessions: [], hall: false};
    const result = await db
      .transaction()
      .execute(async trx => work(trx, await lockEvent(trx, eventId), changed));
    access.invitationsChanged(eventId, changed.userIds);
    sessions.announceEnded(changed.sessions);
    if (changed.hall) {
      access.eventChanged(eventId);
    }
    return result;
  }

  async function assignStands(trx, event, plans, changed) {
    const homeless = plans.filter(
      plan => plan.role === 'exhibitor' && !keepsStand(plan),
    );
    if (homeless.length > 0) {
      const companies = homeless.map(plan => plan.company);
      const {ids, grownHall} = await services.stands.findOrPlace(
        trx,
        event,
        companies,
      );
      homeless.forEach((plan, index) => (plan.exhibitorId = ids[index]));
      if (grownHall) {
        await saveEvent(trx, {...event, hallLayout: grownHall});
        changed.hall = true;
      }
    }
    plans
      .filter(plan => plan.role !== 'exhibitor')
      .forEach(plan => (plan.exhibitorId = null));
  }

  /**
   * The account for each plan. One that was first invited by another organiser, who may
   * know its password, gets a locked invitation that only this event's code opens.
   */
  async function accountsFor(trx, caller, plans) {
    const users = await services.accounts.findOrCreate(
      trx,
      plans,
      caller.eventId,
    );
    const ownEvents = await eventsRunBy(trx, caller.userId);
    return plans.map(({email}) => {
      const user = users.get(email);
      return {
        userId: user.id,
        locked: Number(!ownEvents.has(user.homeEventId)),
      };
    });
  }

  async function store(trx, caller, event, plans, changed) {
    await assignStands(trx, event, plans, changed);
    const fresh = plans.filter(plan => !plan.existing);
    if (fresh.length > 0) {
      const rows = (await accountsFor(trx, caller, fresh)).map(
        ({userId, locked}, index) => {
          const row = newInvitation(event.id, userId, fresh[index], clock);
          fresh[index].id = row.id;
          return {...row, locked};
        },
      );
      await trx.insertInto('invitations').values(rows).execute();
    }
    for (const plan of plans.filter(({existing}) => existing)) {
      await trx
        .updateTable('invitations')
        .set({
          ...invitationDetails(plan),
          ...plan.alsoSet,
          version: plan.version + 1,
        })
        .where('id', '=', plan.id)
        .execute();
      changed.userIds.push(plan.existing.userId);
    }
  }

  async function requireAnotherOrganiser(trx, {id, eventId}) {
    const other = await organisers(trx)
      .select('id')
      .where('eventId', '=', eventId)
      .where('id', '!=', id)
      .executeTakeFirst();
    if (!other) {
      throw new Refusal('last_organiser');
    }
  }

  function requireValid(plan) {
    if (plan.fields) {
      throw new Refusal('invalid', {fields: plan.fields});
    }
    return plan;
  }

  /** Another address is another person: they start afresh, and the old password opens nothing. */
  async function readdress(trx, caller, plan) {
    if (plan.existing.enteredAt) {
      throw invalidField('email', 'already_accepted');
    }
    if (await findOne(trx, caller.eventId, 'email', plan.email)) {
      throw new Refusal('duplicate_request');
    }
    await mail.cancel(trx, plan.existing.mailId);
    const [account] = await accountsFor(trx, caller, [plan]);
    plan.alsoSet = {
      ...account,
      codeHash: null,
      credentialsAt: null,
      mailId: null,
    };
  }

  async function planMany(trx, caller, invitees) {
    const rows = await ofEvent(trx, caller.eventId)
      .where(
        'email',
        'in',
        invitees.map(invitee => invitee.email),
      )
      .execute();
    const existing = new Map(rows.map(row => [row.email, row]));
    return invitees.map(invitee => {
      const plan = planInvitation(invitee, existing.get(invitee.email));
      // The importer stays an organiser, so no file can leave the event without one.
      return plan.userId === caller.userId && plan.role !== 'organiser'
        ? {...plan, outcome: 'invalid', fields: {role: {code: 'own_role'}}}
        : plan;
    });
  }

  const applyMany = (caller, invitees) =>
    underLock(caller.eventId, async (trx, event, changed) => {
      // A long import outlives the check at its start.
      if (!(await eventsRunBy(trx, caller.userId)).has(event.id)) {
        throw new Refusal('forbidden');
      }
      const plans = await planMany(trx, caller, invitees);
      await store(trx, caller, event, plans.filter(isChange), changed);
      return plans;
    });

  return {
    ...list,

    /** Invites people with distinct addresses, and tells the outcome for each, in order. */
    inviteMany: (caller, invitees, {dryRun, onProgress} = {}) =>
      inBatches(invitees, async (batch, start) => {
        const plans = await (dryRun
          ? planMany(db, caller, batch)
          : applyMany(caller, batch));
        onProgress?.({done: start + batch.length, total: invitees.length});
        return plans.map(({outcome, fields, name, role, company, status}) => ({
          outcome,
          fields,
          name,
          role,
          company,
          revoked: status === 'revoked',
        }));
      }),

    async invite(caller, invitee) {
      const id = await underLock(
        caller.eventId,
        async (trx, event, changed) => {
          const existing = await findOne(trx, event.id, 'email', invitee.email);
          if (existing && existing.status !== 'revoked') {
            throw new Refusal('duplicate_request');
          }
          const plan = requireValid(planInvitation(invitee, existing));
          plan.alsoSet = {status: existing?.enteredAt ? 'accepted' : 'sent'};
          await store(trx, caller, event, [plan], changed);
          return plan.id;
        },
      );
      return list.byId(id);
    },

    async correct(caller, id, {version, ...changes}) {
      await underLock(caller.eventId, async (trx, event, changed) => {
        const existing = found(await findOne(trx, event.id, 'id', id));
        requireVersion(existing, version);
        const plan = requireValid(planInvitation(changes, existing));
        const isReaddressed = plan.email !== existing.email;
        if (plan.role !== 'organiser' || isReaddressed) {
          await requireAnotherOrganiser(trx, existing);
        }
        if (isReaddressed) {
          await readdress(trx, caller, plan);
        }
        await store(trx, caller, event, [plan], changed);
        if (isReaddressed) {
          changed.sessions = await services.accounts.afterUninvited(
            trx,
            [existing.userId],
            event.id,
          );
        }
      });
      return list.byId(id);
    },

    revoke: ({eventId}, id) =>
      underLock(eventId, async (trx, _, changed) => {
        const invitation = found(await findOne(trx, eventId, 'id', id));
        await requireAnotherOrganiser(trx, invitation);
        await trx
          .updateTable('invitations')
          .set({status: 'revoked', version: invitation.version + 1})
          .where('id', '=', id)
          .execute();
        await mail.cancel(trx, invitation.mailId);
        changed.userIds.push(invitation.userId);
      }),
  };
}
