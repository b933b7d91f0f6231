import { isLongCode, LIMITS, tidySignInCode } from '@study-timer-friends/rules';
import { z } from 'zod';

import { email, textId } from '@/controllers/fields';
import type { Routes } from '@/controllers/routes';
import { CODE_CHANNELS } from '@/services/account/codeDelivery';
import { requestCode, verifyCode } from '@/services/account/signIn';
import { checkHealth } from '@/services/health';

const codeDelivery = z.enum(CODE_CHANNELS);

const applicant = z.object({ email, deviceId: textId.optional() });

const code = z
    .string()
    .overwrite(tidySignInCode)
    .refine(
        (digits) =>
            isLongCode(digits) ||
            (digits.length === LIMITS.signInCodeLength && /^\d+$/.test(digits)),
        `Enter the ${LIMITS.signInCodeLength}-digit code.`
    );

/** The only routes that need no token. */
export const signInRoutes: Routes = async (app, { context }) => {
    app.get(
        '/health',
        {
            schema: {
                operationId: 'getHealth',
                security: [],
                response: {
                    200: z.object({ status: z.literal('ok'), codeDelivery }),
                },
            },
        },
        () => checkHealth(context)
    );

    app.get(
        '/contact',
        {
            schema: {
                operationId: 'getContact',
                security: [],
                response: { 200: z.object({ email: z.string().nullable() }) },
            },
        },
        () => ({ email: context.contactEmail })
    );

    app.post(
        '/auth/request-code',
        {
            schema: {
                operationId: 'requestCode',
                security: [],
                body: applicant,
                response: { 200: z.object({ codeDelivery }) },
            },
        },
        ({ body, ip }) => requestCode(context, body, ip)
    );

    app.post(
        '/auth/verify',
        {
            schema: {
                operationId: 'verifyCode',
                security: [],
                body: applicant.extend({ code }),
                response: {
                    200: z.object({
                        token: z.string(),
                        isNew: z.boolean(),
                        userId: z.string(),
                    }),
                },
            },
        },
        ({ body, ip }) => verifyCode(context, body, ip)
    );
};
