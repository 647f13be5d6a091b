import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer } from '../../src/adapters/mailer.js';

it('delivers a message over SMTP', async () => {
  let received;
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      received = { recipient: session.envelope.rcptTo[0].address, content: await readText(stream) };
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  onTestFinished(() => smtpServer.close());
  await once(listener, 'listening');
  const mailer = createSmtpMailer(`smtp://127.0.0.1:${listener.address().port}`, 'support@pilcrow.example');

  await mailer.sendMail({ to: 'anika@pilcrow.example', subject: 'Code', text: 'Your code is 12345678' });

  expect(received).toEqual({
    recipient: 'anika@pilcrow.example',
    content: expect.stringContaining('Your code is 12345678'),
  });
});
