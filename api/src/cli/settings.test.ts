import { resolve } from 'node:path';
import { describe, expect, it } from 'vitest';

import { refuseUnsafeExposure } from './exposure';
import { readSettings } from './settings';

describe('settings', () => {
    it('default to loopback and the embedded database', () => {
        const settings = readSettings({ DATABASE_URL: '', PORT: '' });
        expect(settings).toMatchObject({
            PORT: 3000,
            HOST: '127.0.0.1',
            DATA_DIR: resolve('data'),
        });
        expect(settings.DATABASE_URL).toBeUndefined();
        expect(settings.TRUST_PROXY).toBeUndefined();
    });

    it('take a list of proxies', () => {
        expect(
            readSettings({ TRUST_PROXY: '::1, 10.0.0.0/8' }).TRUST_PROXY
        ).toEqual(['::1', '10.0.0.0/8']);
    });

    it.each([
        ['PORT', 'eighty'],
        ['PORT', '70000'],
        ['DATABASE_URL', 'mysql://me:secret@127.0.0.1/study'],
        ['SMTP_URL', 'me:secret@127.0.0.1'],
        ['MAIL_FROM', 'nobody'],
        ['LOG_LEVEL', 'loud'],
        ['TRUST_PROXY', 'true'],
        ['TRUST_PROXY', '0.0.0.0/0'],
    ])('name a wrong %s without repeating it', (name, value) => {
        const read = () => readSettings({ [name]: value });
        expect(read).toThrow(`${name} must`);
        expect(read).not.toThrow(value);
    });
});

describe('listening beyond loopback', () => {
    it.each(['0.0.0.0', '::', '192.168.1.20', '127.example.com'])(
        'on %s needs e-mailed codes',
        (host) => {
            expect(() => refuseUnsafeExposure(host, 'fixed')).toThrow(
                /fixed code/
            );
            expect(() => refuseUnsafeExposure(host, 'terminal')).toThrow(
                /SMTP_URL/
            );
            expect(() => refuseUnsafeExposure(host, 'smtp')).not.toThrow();
        }
    );

    it.each(['127.0.0.1', '::1', 'localhost'])(
        'is not what %s does',
        (host) => {
            expect(() => refuseUnsafeExposure(host, 'fixed')).not.toThrow();
        }
    );
});
