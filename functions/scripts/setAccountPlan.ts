import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { z } from 'zod';

import { emailSchema } from '@/schemas/callables';
import { accountPlanSchema } from '@/schemas/records';

import { ignoreMissingUser } from '../src/accounts/ignoreMissingUser';
import { getProfileRef } from '../src/documents';

const USAGE = 'Usage: npm run set-plan -- --project PROJECT_ID --email EMAIL --plan free|pro';

const optionsSchema = z.object({
  project: z.string().min(1),
  email: emailSchema,
  plan: accountPlanSchema,
});

async function setAccountPlan(): Promise<void> {
  const { values } = parseArgs({
    options: { project: { type: 'string' }, email: { type: 'string' }, plan: { type: 'string' } },
  });
  const options = optionsSchema.safeParse(values);
  if (!options.success) throw new Error(`${z.prettifyError(options.error)}\n${USAGE}`);
  const { project, email, plan } = options.data;

  initializeApp({ projectId: project });
  const user = await getAuth().getUserByEmail(email).catch(ignoreMissingUser);
  if (!user) throw new Error(`Project ${project} has no account with email ${email}`);
  await getProfileRef(user.uid).update({ plan });
  console.log(`Set plan ${plan} for ${email} (${user.uid}) in project ${project}`);
}

setAccountPlan().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
