import * as v from 'valibot';

import { MAX_REPORT_DETAILS_LENGTH } from '@/constants/memberLimits';
import type { ReportReason, ReportTargetType } from '@/store/api/generated';

export const REPORT_REASONS: Record<ReportTargetType, ReportReason[]> = {
  event: ['incorrect', 'outdated', 'spam', 'offensive', 'other'],
  housing: ['outdated', 'incorrect', 'scam', 'offensive', 'other'],
  post: ['spam', 'offensive', 'illegal', 'incorrect', 'other'],
};

export const reportTargetSchema = v.object({
  targetType: v.picklist(['event', 'housing', 'post']),
  targetId: v.pipe(v.string(), v.nonEmpty()),
});
export type ReportTarget = v.InferOutput<typeof reportTargetSchema>;

export const reportSchema = v.object({
  reason: v.picklist(Object.values(REPORT_REASONS).flat(), 'reason_required'),
  details: v.pipe(v.string(), v.trim(), v.maxLength(MAX_REPORT_DETAILS_LENGTH, 'details_length')),
});
