import { buildAppInvitationLink } from '@cuelamp/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseInvitationLink, serverUrlSchema } from './serverUrl';

test.each([
    [' Cuelamp.Studio.test ', 'https://cuelamp.studio.test'],
    ['studio.test:8443/join?code=abc', 'https://studio.test:8443'],
    ['HTTPS://studio.test/', 'https://studio.test'],
    ['https://studio.test@other.test', 'https://other.test'],
    ['http://localhost:4400', 'http://localhost:4400'],
    ['http://192.168.1.20:4400', 'http://192.168.1.20:4400'],
    ['http://172.31.0.1', 'http://172.31.0.1'],
    ['http://10.0.2.2:4400', 'http://10.0.2.2:4400'],
    ['http://[::1]:4400', 'http://[::1]:4400'],
    ['http://control-room.local', 'http://control-room.local'],
])('%j parses to %s', (text, expected) => {
    expect(serverUrlSchema.parse(text)).toBe(expected);
});

test.each([
    'http://studio.test',
    'http://172.32.0.1',
    'http://192.168.1.20.other.test',
    'http://localhost@other.test',
    'http://[2001:db8::1]',
])('%s is refused as unencrypted', (text) => {
    expect(serverUrlSchema.safeParse(text).error.issues[0].message).toContain('isn’t encrypted');
});

test.each(['', 'my studio', 'ftp://studio.test'])('%j is refused as not an address', (text) => {
    expect(serverUrlSchema.safeParse(text).error.issues[0].message).toContain('Enter an address');
});

test('any text is refused or parses to an origin that parses to itself', () => {
    fc.assert(
        fc.property(fc.oneof(fc.string(), fc.webUrl()), (text) => {
            const origin = serverUrlSchema.safeParse(text).data;
            expect(serverUrlSchema.safeParse(origin).data).toBe(origin);
        }),
    );
});

test('a pasted link gives its code and its server', () => {
    expect(parseInvitationLink(' https://studio.test/join?code=a-b_C \n')).toEqual({
        code: 'a-b_C',
        server: 'https://studio.test',
    });
});

test('a bare code gives no server', () => {
    expect(parseInvitationLink(' a-b_C ')).toEqual({ code: 'a-b_C' });
});

test('the app link carries the code and the server', () => {
    expect(buildAppInvitationLink('https://studio.test:8443', 'a-b_C')).toBe(
        'cuelamp://join?code=a-b_C&server=https%3A%2F%2Fstudio.test%3A8443',
    );
});
