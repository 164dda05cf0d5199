import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type ReceivedMail = ParsedMail & { recipients: string[] };

/** An SMTP server on loopback that keeps what it receives. Set `faults.isRefusing` to make it reject recipients. */
export async function startMailInbox() {
    const messages: ReceivedMail[] = [];
    const faults = { isRefusing: false };
    const smtpServer = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 100,
        onRcptTo: (_address, _session, done) => done(faults.isRefusing ? new Error('Mailbox unavailable') : null),
        onData(stream, session, done) {
            simpleParser(stream).then((mail) => {
                messages.push(
                    Object.assign(mail, { recipients: session.envelope.rcptTo.map(({ address }) => address) }),
                );
                done();
            }, done);
        },
    });
    // A client that drops its connection must not end the process.
    smtpServer.on('error', () => undefined);
    const listener = smtpServer.listen(0, '127.0.0.1');
    await once(listener, 'listening');

    return {
        messages,
        faults,
        environment: {
            SMTP_URL: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
            MAIL_FROM: 'Cuelamp <cuelamp@studio.test>',
        },
        stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
    };
}
