import {EventEmitter, once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

/**
 * A local SMTP server; pass `url` as SMTP_URL. `next(address)` waits for that person's next
 * mail, parsed. Setting `refuseWith` to an SMTP code makes it turn recipients down.
 */
export async function startMailbox() {
  const arrivals = new EventEmitter().setMaxListeners(0);
  const taken = new Set();
  const mailbox = {mails: [], refuseWith: undefined};

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: (_address, _session, done) =>
      done(
        mailbox.refuseWith &&
          Object.assign(new Error('refused'), {
            responseCode: mailbox.refuseWith,
          }),
      ),
    async onData(stream, {envelope}, done) {
      const recipients = envelope.rcptTo.map(({address}) => address);
      mailbox.mails.push({...(await simpleParser(stream)), recipients});
      arrivals.emit('mail');
      done();
    },
  });
  // A server under test may be killed in mid-conversation.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(mailbox, {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    async next(address) {
      for (;;) {
        const mail = mailbox.mails.find(
          item => item.recipients.includes(address) && !taken.has(item),
        );
        if (mail) {
          taken.add(mail);
          return mail;
        }
        await once(arrivals, 'mail');
      }
    },
    close: () => new Promise(resolve => smtp.close(resolve)),
  });
}
