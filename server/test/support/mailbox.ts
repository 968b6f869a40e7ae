import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. While `refusing` is set, it turns every message away. */
export async function startMailbox() {
  const mailbox = { received: [], refusing: false };
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    async onData(stream, { envelope }, done) {
      const { subject, text } = await simpleParser(stream);
      if (mailbox.refusing) {
        return done(new Error('Mailbox unavailable'));
      }
      mailbox.received.push({ to: envelope.rcptTo.map(({ address }) => address), subject, text });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(mailbox, {
    url: `smtp://sensors:p%40ss@127.0.0.1:${smtp.server.address().port}`,
    close: () => new Promise(resolve => smtp.close(resolve)),
  });
}
