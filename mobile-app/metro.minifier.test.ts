import { runInNewContext } from 'node:vm';
import { expect, test } from 'vitest';

import minifier from './metro.minifier';

const minify = (code: string, reserved: string[] = []) =>
    minifier({ code, reserved, filename: 'routes/Focus.tsx' }).code;

test('shortens every local name that Metro has not reserved', () => {
    const code = minify(
        '(function (minutes, rate) { return minutes * rate })(a, b)',
        ['rate']
    );
    expect(code).not.toContain('minutes');
    expect(code).toContain('rate');
    expect(runInNewContext(code, { a: 30, b: 2 })).toBe(60);
});

test('writes any text in ASCII', () => {
    const code = minify('label = "Français 日本語 📚"');
    expect(code).toMatch(/^\p{ASCII}+$/u);
    expect(runInNewContext(code)).toBe('Français 日本語 📚');
});

test('brings in no syntax newer than ES2020', () => {
    const code = minify('var seen; seen || (seen = look())');
    expect(code).not.toContain('||=');
});

test('keeps a library’s licence, and no other comment', () => {
    const code = minify('/** @license MIT */\nrun(); // An aside');
    expect(code).toContain('@license MIT');
    expect(code).not.toContain('aside');
});

test('names a file that it cannot read', () => {
    expect(() => minify('run(')).toThrow('in routes/Focus.tsx');
});
