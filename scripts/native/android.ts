import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import {
    BLOCKED_PERMISSIONS,
    USED_PERMISSIONS,
} from '../../mobile-app/plugins/androidPermissions';
import {
    autolinking,
    linkedLibraries,
    matches,
    prebuild,
    read,
} from './expoTools';

function linkedAndroidManifests(): string[] {
    const modules: { projects: { sourceDir: string }[] }[] = autolinking(
        'resolve',
        'android'
    ).modules;
    return [
        ...modules.flatMap(({ projects }) => projects),
        ...Object.values(linkedLibraries('android')).flatMap(
            ({ platforms }) => platforms.android ?? []
        ),
    ]
        .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
        .filter((path) => existsSync(path))
        .map((path) => read(path));
}

export function checkAndroid(scratch: string) {
    const sources = join(prebuild(scratch, 'android'), 'app/src');
    const manifest = read(sources, 'main/AndroidManifest.xml');
    const everyManifest = [manifest, ...linkedAndroidManifests()].join();

    const asked = matches(
        everyManifest,
        /<uses-permission[^>]*android:name="([^"]+)"/g
    );
    const removed = matches(
        manifest,
        /android:name="([^"]+)" tools:node="remove"/g
    );
    const kept = new Set(asked.filter((name) => !removed.includes(name)));
    assert.deepEqual(removed.sort(), [...BLOCKED_PERMISSIONS].sort());
    assert.deepEqual([...kept].sort(), [...USED_PERMISSIONS].sort());

    const cleartext = /usesCleartextTraffic="true"/;
    assert.doesNotMatch(everyManifest, cleartext);
    assert.match(read(sources, 'debug/AndroidManifest.xml'), cleartext);
    assert.match(manifest, /android:scheme="instagram"/);
    for (const file of [
        'drawable-xxhdpi/notification_icon.png',
        'raw/chime.wav',
    ]) {
        assert.ok(existsSync(join(sources, 'main/res', file)), `No ${file}`);
    }
    console.log(
        `Android: ${kept.size} permissions used, ${removed.length} blocked; http only in debug`
    );
}
