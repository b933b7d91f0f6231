import {
    HOUR_MS,
    PAGE_FILE,
    SECOND_MS,
    WORKER_FILE,
} from '@study-timer-friends/rules';

import { PAGE_IS_CURRENT } from '@/worker/messages';

import type { AppUpdates } from './contract';

// Time for the first screen's font and pictures to arrive.
const AFTER_FIRST_PAINT_MS = 1.5 * SECOND_MS;

const holds = new Set<object>();

const buildOf = (page: Document) =>
    page.querySelector<HTMLMetaElement>('meta[name="build"]')?.content;

/** Compares this page with what a reload would give, from the worker if there is one. */
async function compareBuilds(): Promise<'same' | 'other' | 'unknown'> {
    const html = await fetch(`/${PAGE_FILE}`)
        .then((reply) => reply.text())
        .catch(() => '');
    const next = buildOf(new DOMParser().parseFromString(html, 'text/html'));
    if (!next) return 'unknown';
    return next === buildOf(document) ? 'same' : 'other';
}

async function followWorker() {
    // With no worker, a reload would need the network.
    const worker = navigator.serviceWorker.controller;
    if (!worker) return;
    const next = await compareBuilds();
    if (next === 'same') worker.postMessage(PAGE_IS_CURRENT);
    if (next === 'other' && document.hidden && holds.size === 0) {
        location.reload();
    }
}

function fetchNewestWorker() {
    // Registered each time, since a first install that fails leaves nothing.
    navigator.serviceWorker
        .register(`/${WORKER_FILE}`)
        .then((registration) => registration.update())
        // Only the network is wrong, and there is always a next time.
        .catch(() => {});
}

function afterFirstPaint(act: () => void) {
    new PerformanceObserver((paints, observer) => {
        if (!paints.getEntriesByName('first-contentful-paint').length) return;
        observer.disconnect();
        setTimeout(act, AFTER_FIRST_PAINT_MS);
    }).observe({ type: 'paint', buffered: true });
}

function keepUpToDate() {
    function check() {
        fetchNewestWorker();
        void followWorker();
    }
    check();
    setInterval(check, HOUR_MS);
    window.addEventListener('online', check);
    document.addEventListener('visibilitychange', check);
    navigator.serviceWorker.addEventListener('controllerchange', followWorker);
}

export const appUpdates: AppUpdates = {
    start() {
        // Plain http has no workers, and the development server no build.
        if (!('serviceWorker' in navigator) || !buildOf(document)) return;
        // A page that was loaded out of sight may not paint for days.
        if (navigator.serviceWorker.controller) keepUpToDate();
        else afterFirstPaint(keepUpToDate);
    },

    hold() {
        const hold = {};
        holds.add(hold);
        return () => void holds.delete(hold);
    },

    takeNow() {
        void compareBuilds().then((next) => {
            if (next === 'other') location.reload();
        });
    },
};
