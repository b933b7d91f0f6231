import { instantAt } from '@study-timer-friends/rules';
import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { expect, test } from 'vitest';

import { SYDNEY } from '../../testing/clock';
import type { Phone } from '../support/phone';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

async function downloadSticker(phone: Phone) {
    await phone.tap('Share sticker');
    const download = phone.page.waitForEvent('download');
    await phone.tap('Download sticker');
    const png = PNG.sync.read(readFileSync(await (await download).path()));
    await phone.back();
    return png;
}

const isOpaque = ({ data, width }: PNG, x: number, y: number) =>
    data[(y * width + x) * 4 + 3]! > 200;

/** The stretches of true, as [first, last]. */
function runs(length: number, isOn: (index: number) => boolean) {
    const found: [number, number][] = [];
    for (let index = 0; index < length; index += 1) {
        if (!isOn(index)) continue;
        const last = found.at(-1);
        if (last?.[1] === index - 1) last[1] = index;
        else found.push([index, index]);
    }
    return found;
}

/** Finds the label, the bars and the lines of text from the pixels alone. */
function readSticker(png: PNG) {
    const { width, height, data } = png;
    const columns = Array.from({ length: width }, (_, x) => x);
    const [label, chart] = runs(height, (y) =>
        columns.some((x) => isOpaque(png, x, y))
    );
    const [top, bottom] = chart!;
    const bars = runs(width, (x) => isOpaque(png, x, bottom - 8)).map(
        ([left, right]) => {
            const [from, to] = runs(
                bottom + 1,
                (y) => y >= top && isOpaque(png, (left + right) >> 1, y)
            )[0]!;
            return to - from;
        }
    );
    const middle = columns.slice(width * 0.35, width * 0.65);
    const textLines = runs(
        label![1] - 12,
        (y) =>
            y > label![0] + 12 &&
            middle.some((x) => data[(y * width + x) * 4]! > 200)
    ).map(([from, to]) =>
        data.subarray(from * width * 4, to * width * 4).toString('base64')
    );
    const clear = data.filter(
        (alpha, index) => index % 4 === 3 && alpha === 0
    ).length;
    return { bars, textLines, clearShare: clear / (width * height) };
}

test('a transparent PNG with the time, the subject and seven bars', async () => {
    const student = await world.student('✨Mia✨', {
        segment: 'friends',
        units: ['中文', '日本'],
    });
    await student.study('Mon 09:00', 120);
    await student.study('Tue 09:00', 30);
    const phone = await student.phone();
    await world.timeSession(phone, 60);
    const png = await downloadSticker(phone);
    const { bars, textLines, clearShare } = readSticker(png);

    expect(png.data[3]).toBe(0);
    expect(clearShare).toBeGreaterThan(0.4);
    expect(bars).toHaveLength(7);
    const [monday, tuesday, wednesday, ...empty] = bars.map(
        (bar) => bar - bars[6]!
    );
    expect(tuesday! / monday!).toBeCloseTo(0.25, 1);
    expect(wednesday! / monday!).toBeCloseTo(0.5, 1);
    expect(empty).toEqual([0, 0, 0, 0]);
    expect(textLines).toHaveLength(3);

    // Missing glyphs would draw the same boxes for both names.
    await phone.tap(/^Correct this session/);
    await phone.tap('Change subject');
    await phone.tap('日本', 'radio');
    const renamed = readSticker(await downloadSticker(phone)).textLines;
    expect(renamed.map((line, index) => line === textLines[index])).toEqual([
        true,
        true,
        false,
    ]);

    await phone.tap('Done');
    await phone.tab('League');
    await phone.see('✨Mia✨ (you)');
});

test('a past session in the week that clocks go back has seven bars', async () => {
    await world.setNow(instantAt('2027-04-04', '23:10', SYDNEY));
    const phone = await (await world.student('Autumn')).phone();
    await world.timeSession(phone, 30);
    await phone.tap('Done');
    await world.pass(24 * 60);
    await phone.tab('Progress');
    await phone.tap(/^Chemistry 23:10/);
    const { bars } = readSticker(await downloadSticker(phone));
    expect(bars.map((bar) => bar > bars[0]!)).toEqual([
        false,
        false,
        false,
        false,
        false,
        false,
        true,
    ]);
});

/** A share sheet as Safari's: it opens only while the tap is being handled. */
async function addShareSheet({ page }: Phone, refusal?: string) {
    await page.evaluate(`
        window.shared = [];
        navigator.canShare = () => true;
        addEventListener('click', () => {
            window.inTap = true;
            setTimeout(() => (window.inTap = false));
        }, true);
        navigator.share = async ({ files: [file] }) => {
            const refusal = ${JSON.stringify(refusal)} ?? (!inTap && 'NotAllowedError');
            shared.push({ name: file.name, type: file.type, refusal,
                bytes: [...new Uint8Array(await file.arrayBuffer())] });
            if (refusal) throw new DOMException('', refusal);
        };
    `);
    type Shared = { refusal: unknown; bytes: number[] };
    return () => page.evaluate<Shared[]>('shared');
}

test('a share sheet gets the file within the tap, and nothing is downloaded', async () => {
    const phone = await (await world.student('Sharer')).phone();
    const shared = await addShareSheet(phone);
    const downloads: unknown[] = [];
    phone.page.on('download', (download) => downloads.push(download));
    await world.timeSession(phone, 30);
    await phone.tap('Share sticker');
    await phone.tap('Share');

    await expect
        .poll(shared)
        .toMatchObject([
            { name: 'study-sticker.png', type: 'image/png', refusal: false },
        ]);
    const png = PNG.sync.read(Buffer.from((await shared())[0]!.bytes));
    expect(readSticker(png).bars).toHaveLength(7);
    expect(downloads).toEqual([]);
});

test.each([
    ['AbortError', 0],
    ['NotAllowedError', 1],
])('a share that ends in %s downloads %i files', async (refusal, files) => {
    const phone = await (await world.student(refusal)).phone();
    const shared = await addShareSheet(phone, refusal);
    const downloads: unknown[] = [];
    phone.page.on('download', (download) => downloads.push(download));
    await world.timeSession(phone, 30);
    await phone.tap('Share sticker');
    await phone.tap('Share');

    await expect.poll(shared).toHaveLength(1);
    await phone.untilQuiet();
    await expect.poll(() => downloads).toHaveLength(files);
});
