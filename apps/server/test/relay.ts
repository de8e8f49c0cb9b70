import { SMTPServer } from 'smtp-server';

/** A real mail relay on a loopback port, which keeps what it is given. */
export async function startRelay() {
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    async onData(stream, { envelope }, done) {
      const text = Buffer.concat(await stream.toArray()).toString();
      if (relay.refuses) return done(new Error('Try later'));
      relay.mailbox.push({ to: envelope.rcptTo[0].address, text });
      done();
    },
  });
  await new Promise((listening) => smtp.listen(0, '127.0.0.1', listening));
  const relay = {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    mailbox: [],
    refuses: false,
    close: () => new Promise((closed) => smtp.close(closed)),
  };
  return relay;
}
