import * as v from 'valibot';

import type { LegalSlug } from '@/store/api/generated';

export const legalSlugSchema = v.picklist(['imprint', 'privacy', 'terms'] satisfies LegalSlug[]);
