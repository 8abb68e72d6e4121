import {
  FIGURES,
  FIGURE_OF,
  hoursOfDay,
  nextDayStart,
  startOfDate,
} from '@exhibition/rules/stats';
import {inBatches} from '../../core/database.js';
import {PAGE_SIZE} from '../../core/pages.js';
import {found} from '../../core/replies.js';
import {WHOLE_EVENT} from './tally.js';

const TOP = 10;

const NOTHING = Object.fromEntries(FIGURES.map(figure => [figure, 0]));

/** The figures in `buckets`, by the value of their `column`. */
function figuresBy(column, buckets) {
  const figures = new Map(buckets.map(row => [row[column], {...NOTHING}]));
  for (const row of buckets) {
    const own = figures.get(row[column]);
    own[FIGURE_OF[row.type]] = row.count;
    own.uniqueVisitors += row.uniqueUsers;
  }
  return figures;
}

function everyDayBetween(days, zone) {
  const all = days.slice(0, 1);
  while (all.at(-1) < days.at(-1)) {
    all.push(nextDayStart(all.at(-1), zone));
  }
  return all;
}

export function createReading(services, {exact, atHand}) {
  const {db} = services;

  const bucketsOf = ({eventId, edition}, span) =>
    db
      .selectFrom('statBuckets')
      .where('statBuckets.eventId', '=', eventId)
      .where('edition', '=', edition)
      .where('span', '=', span)
      .where('count', '>', 0);

  const figuresIn = async (span, scope, narrow = all => all) =>
    figuresBy(
      'slot',
      await bucketsOf(scope, span)
        .select(['slot', 'type', 'count', 'uniqueUsers'])
        .where('exhibitorId', '=', scope.exhibitorId ?? WHOLE_EVENT)
        .$call(narrow)
        .orderBy('slot')
        .execute(),
    );

  /** Organisers may read the event and any stand of it, and staff their own stand. */
  async function allowed(caller, {exhibitorId}) {
    const {eventId, role} = caller;
    found(
      role === 'organiser' ||
        (exhibitorId && exhibitorId === caller.exhibitorId),
    );
    if (exhibitorId) {
      found(
        await db
          .selectFrom('exhibitors')
          .select('id')
          .where(eb => eb.and({eventId, id: exhibitorId}))
          .executeTakeFirst(),
      );
    }
    return {eventId, exhibitorId};
  }

  const open = async (caller, query, editionOf) => ({
    ...(await allowed(caller, query)),
    ...(await editionOf(caller.eventId)),
  });

  /** Quiet days between busy ones, and the quiet hours of a day, are given as zeros. */
  async function itemsOf(scope, {by = 'day', day}) {
    const {zone} = scope;
    const first = day && startOfDate(day, zone);
    const figures = await figuresIn(by, scope, query =>
      first
        ? query
            .where('slot', '>=', first)
            .where('slot', '<', nextDayStart(first, zone))
        : query,
    );
    const days = first ? [first] : [...(await figuresIn('day', scope)).keys()];
    const starts =
      by === 'day'
        ? everyDayBetween(days, zone)
        : await inBatches(
            days,
            some => some.flatMap(start => hoursOfDay(start, zone)),
            20,
          );
    return starts.map(start => ({start, ...(figures.get(start) ?? NOTHING)}));
  }

  const topProducts = scope =>
    bucketsOf(scope, 'product')
      .innerJoin('products', 'products.id', 'slot')
      .innerJoin('exhibitors', 'exhibitors.id', 'products.exhibitorId')
      .select(['products.id', 'name', 'products.translations', 'companyName'])
      .select('count as productViews')
      .$if(Boolean(scope.exhibitorId), query =>
        query.where('statBuckets.exhibitorId', '=', scope.exhibitorId),
      )
      .orderBy('count', 'desc')
      .orderBy('slot')
      .limit(TOP)
      .execute();

  /** Every stand with its figures, the most visited first. */
  async function standsOf(scope) {
    const figures = figuresBy(
      'exhibitorId',
      await bucketsOf(scope, 'all')
        .select(['exhibitorId', 'type', 'count', 'uniqueUsers'])
        .execute(),
    );
    const stands = await db
      .selectFrom('exhibitors')
      .select(['id', 'companyName'])
      .where('eventId', '=', scope.eventId)
      .orderBy('companyName')
      .execute();
    return stands
      .map(stand => ({...stand, ...(figures.get(stand.id) ?? NOTHING)}))
      .sort((a, b) => b.visits - a.visits);
  }

  return {
    async read(caller, query) {
      const scope = await open(caller, query, atHand);
      const {visitors} = services.cards;
      const named = await visitors.namedTo(caller, scope.exhibitorId);
      const stands = scope.exhibitorId ? [] : await standsOf(scope);
      return {
        timezone: scope.zone,
        isRecounting: Boolean(scope.isRecounting),
        totals: (await figuresIn('all', scope)).get('') ?? NOTHING,
        items: await itemsOf(scope, query),
        topProducts: (await topProducts(scope)).map(product => ({
          ...product,
          translations: JSON.parse(product.translations),
        })),
        topStands: stands.filter(({visits}) => visits > 0).slice(0, TOP),
        visitors: await visitors.describe(
          scope.eventId,
          named.slice(0, PAGE_SIZE),
        ),
        visitorCount: named.length,
      };
    },

    stands: async caller => standsOf(await open(caller, {}, atHand)),

    // A file cannot say that it is out of date, so these two wait for a rebuild.
    itemsToExport: async (caller, query) =>
      itemsOf(await open(caller, query, exact), query),

    standsToExport: async caller => standsOf(await open(caller, {}, exact)),

    async visitors(caller, query) {
      const {eventId, exhibitorId} = await allowed(caller, query);
      const {visitors} = services.cards;
      return visitors.describe(
        eventId,
        await visitors.namedTo(caller, exhibitorId),
      );
    },
  };
}
