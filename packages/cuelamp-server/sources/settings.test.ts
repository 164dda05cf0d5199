import { expect, test } from 'vitest';
import { readSettings } from './settings';

const REQUIRED = {
    DATABASE_URL: 'postgres://localhost/cuelamp',
    PUBLIC_URL: 'https://studio.example.com/',
    SECRET_KEY: 'k'.repeat(32),
    SMTP_URL: 'smtps://mail.example.com',
    MAIL_FROM: 'cuelamp@example.com',
};

test.for(Object.keys(REQUIRED))('a missing %s is named', (name) => {
    expect(() => readSettings({ ...REQUIRED, [name]: '' })).toThrow(name);
});

test('a short SECRET_KEY is refused', () => {
    expect(() => readSettings({ ...REQUIRED, SECRET_KEY: 'short' })).toThrow('at least 32 characters');
});

test('plain HTTP is refused for a public address', () => {
    expect(() => readSettings({ ...REQUIRED, PUBLIC_URL: 'http://studio.example.com' })).toThrow('must use https');
});

test('the server listens on loopback and optional services are off by default', () => {
    expect(readSettings(REQUIRED)).toMatchObject({
        HOST: '127.0.0.1',
        singleSignOn: undefined,
        reader: undefined,
        bank: undefined,
        s3: undefined,
    });
});

test('an incomplete optional service names what is missing', () => {
    expect(() => readSettings({ ...REQUIRED, READER_URL: 'https://reader.example.com/v1' })).toThrow(
        'READER_MODEL is required',
    );
});

test('BANK_ORIGINS accepts commas, semicolons and spaces', () => {
    const { bank } = readSettings({
        ...REQUIRED,
        BANK_URL: 'https://a.example.com',
        BANK_ORIGINS: 'https://b.example.com/, https://c.example.com;https://d.example.com',
    });
    expect(bank.BANK_ORIGINS).toEqual(['https://b.example.com', 'https://c.example.com', 'https://d.example.com']);
});
