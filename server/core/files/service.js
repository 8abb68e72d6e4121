import {randomBytes} from 'node:crypto';
import {Readable} from 'node:stream';
import {Refusal, invalidField} from '@exhibition/rules/errors';
import {
  UPLOADS,
  fileKey,
  fileUrl,
  mayUpload,
  sizeRefusal,
} from '@exhibition/rules/files';
import {MB} from '@exhibition/rules/limits';
import {tidyLine} from '@exhibition/rules/text';
import {DAY, MINUTE} from '@exhibition/rules/time';
import {inBatches, lockRow} from '../database.js';
import {found} from '../replies.js';
import {readContent, refuseWith} from './content.js';
import {createDisk} from './disk.js';

// The core's own kinds of owner: whoever uploaded a file, until it is attached, and nobody.
const UPLOADER = 'uploader';
const DISCARDED = 'discarded';

const NAME_LENGTH = 100;

// Node has four threads for files, hashing and pictures; pictures get half of them.
const LANES = 2;

/** The name to show and save a file under, ending in its true type. */
function storedName(sentName, type) {
  // Direction controls could make a name appear to end in another type.
  const stem = tidyLine(
    sentName.replace(/\.\w{1,5}$|[/\\\u202a-\u202e\u2066-\u2069]/g, ''),
  );
  return `${[...stem].slice(0, NAME_LENGTH).join('') || 'file'}.${type}`;
}

const described = ({id, type, name, sizeBytes, width, height}) => ({
  url: fileUrl(id),
  type,
  name,
  sizeBytes,
  width,
  height,
});

export function createFiles(services) {
  const {config, db, clock, access, bus, jobs} = services;
  const disk = createDisk(services);
  const owners = new Map([
    [UPLOADER, {canRead: (caller, file) => caller.userId === file.ownerId}],
  ]);
  const lanes = Array.from({length: LANES}, () => Promise.resolve());

  /** Decoding takes turns, so that memory does not grow with the number of uploads. */
  function inTurn(work) {
    const result = lanes.shift().then(work);
    lanes.push(
      result.then(
        () => {},
        () => {},
      ),
    );
    return result;
  }

  /** No one person can fill the disk for everyone else. */
  async function requireQuota(trx, {eventId, uploaderId, sizeBytes}) {
    await lockRow(trx, 'users', uploaderId, 'name');
    const {used} = await trx
      .selectFrom('files')
      .select(({fn}) => fn.sum('sizeBytes').as('used'))
      .where('uploaderId', '=', uploaderId)
      .where('eventId', '=', eventId)
      .where('ownerKind', '!=', DISCARDED)
      .executeTakeFirst();
    if (used + sizeBytes > config.uploadQuota) {
      throw new Refusal('quota_reached', {megabytes: config.uploadQuota / MB});
    }
  }

  async function keep({eventId, userId}, purpose, sentName, spooled) {
    const content = await readContent(spooled, purpose);
    const {type, width = null, height = null} = content;
    const file = {
      // Half the length of a UUID: four of these are much of a card in the hall list.
      id: randomBytes(8).toString('hex'),
      eventId,
      uploaderId: userId,
      purpose,
      type,
      name: storedName(sentName, type),
      sizeBytes: content.full.length,
      width,
      height,
      ownerKind: UPLOADER,
      ownerId: userId,
      createdAt: clock.iso(),
    };
    // The row comes first, so that the sweep knows of whatever a crash leaves on the disk.
    await db.transaction().execute(async trx => {
      await requireQuota(trx, file);
      await trx.insertInto('files').values(file).execute();
    });
    await disk.write(file, content);
    return described(file);
  }

  async function store(caller, purpose, stream, sentName = '') {
    if (!mayUpload(caller.role, purpose)) {
      throw new Refusal('forbidden');
    }
    await disk.requireRoom(UPLOADS[purpose].bytes);
    return disk.spool(stream, (spooled, size) => {
      refuseWith(sizeRefusal(purpose, stream.truncated ? Infinity : size));
      return inTurn(() => keep(caller, purpose, sentName, spooled));
    });
  }

  async function removeIfEventIsGone(eventId) {
    if (!(await access.event(eventId))) {
      await disk.removeEvent(eventId);
    }
  }

  async function sweep() {
    await db
      .updateTable('files')
      .set({ownerKind: DISCARDED})
      .where('ownerKind', '=', UPLOADER)
      .where('createdAt', '<', clock.iso(-DAY))
      .execute();
    const discarded = await db
      .selectFrom('files')
      .select(['id', 'eventId', 'type'])
      .where('ownerKind', '=', DISCARDED)
      .execute();
    await inBatches(discarded, async batch => {
      await Promise.all(batch.map(disk.remove));
      await db
        .deleteFrom('files')
        .where(
          'id',
          'in',
          batch.map(({id}) => id),
        )
        .execute();
    });
    await Promise.all((await disk.eventIds()).map(removeIfEventIsGone));
    await disk.removeSpooledBefore(clock.now() - DAY);
  }

  jobs.every('files.sweep', 10 * MINUTE, sweep);
  bus.subscribe('event:changed', ({eventId}) =>
    jobs.inBackground('files.removeEvent', () => removeIfEventIsGone(eventId)),
  );

  return {
    store,
    storeBytes: (caller, purpose, bytes, name) =>
      store(caller, purpose, Readable.from(bytes), name),

    /** Registers a kind of owner. `canRead` and `onDownload` get `(caller, file)`. */
    ownedBy: (kind, checks) => owners.set(kind, checks),

    /** Gives `owner` the caller's upload at `url`. A file that it already has may be named again. */
    async attach(trx, caller, owner, {url, purpose, field}) {
      const file = await trx
        .updateTable('files')
        .set({ownerKind: owner.kind, ownerId: owner.id})
        .where('id', '=', fileKey(url) ?? '')
        .where('eventId', '=', caller.eventId)
        .where('purpose', '=', purpose)
        .where(({and, or}) =>
          or([
            and({ownerKind: UPLOADER, ownerId: caller.userId}),
            and({ownerKind: owner.kind, ownerId: owner.id}),
          ]),
        )
        .returningAll()
        .executeTakeFirst();
      if (!file) {
        throw invalidField(field, 'unknown_file');
      }
      return described(file);
    },

    /** Discards all of `owner`'s files but those at `urls`. Nobody can read them from then on. */
    async keepOnly(trx, owner, urls) {
      const kept = urls.map(fileKey).filter(Boolean);
      await trx
        .updateTable('files')
        .set({ownerKind: DISCARDED})
        .where('ownerKind', '=', owner.kind)
        .where('ownerId', '=', owner.id)
        .$if(kept.length > 0, query => query.where('id', 'not in', kept))
        .execute();
    },

    /** Discards a person's photos that were never attached. After the commit, all discarded files go. */
    async eraseFor(trx, userId) {
      await trx
        .updateTable('files')
        .set({ownerKind: DISCARDED})
        .where(eb =>
          eb.and({ownerKind: UPLOADER, ownerId: userId, purpose: 'photo'}),
        )
        .execute();
      return sweep;
    },

    /** The file at `key`, if `identity` may read it, with its path on the disk. */
    async readable(identity, key, size) {
      const id = found(fileKey(fileUrl(key)));
      const file = found(
        await db
          .selectFrom('files')
          .selectAll()
          .where('id', '=', id)
          .executeTakeFirst(),
      );
      const caller = await access.enter(identity, file.eventId);
      const owner = owners.get(file.ownerKind);
      found(await owner?.canRead(caller, file));
      return {
        ...file,
        path: disk.pathOf(file, size),
        noteDownload: () => owner.onDownload?.(caller, file),
      };
    },
  };
}
