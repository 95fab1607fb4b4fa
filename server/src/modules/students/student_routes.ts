import { idParamsSchema } from '../../http/common_schemas.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { decideClaim, getVerification, listPendingClaims, submitClaim } from './claim_service.ts';
import { scanCard } from './scan_service.ts';
import {
  cardScanSchema,
  claimDecisionSchema,
  claimInputSchema,
  pendingClaimSchema,
  studentClaimSchema,
  studentVerificationSchema,
} from './student_schemas.ts';

export const studentRoutes = [
  defineRoute({
    method: 'post',
    path: '/student-claims/scan',
    operationId: 'scanStudentCard',
    summary: 'Read the name, school and expiry from an uploaded photo of a card',
    access: 'user',
    rateLimit: 'ocr',
    body: claimInputSchema.pick({ mediaId: true }),
    result: cardScanSchema,
    handler: ({ context, caller, body }) => scanCard(context, caller.id, body.mediaId),
  }),
  defineRoute({
    method: 'post',
    path: '/student-claims',
    operationId: 'submitStudentClaim',
    summary: "Submit a card for review, in place of the caller's pending claim if there is one",
    access: 'user',
    body: claimInputSchema,
    result: studentClaimSchema,
    status: 201,
    handler: ({ context, caller, body }) => submitClaim(context, caller.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/me/student-verification',
    operationId: 'getStudentVerification',
    summary: "Get the caller's eligibility and latest claim",
    access: 'user',
    result: studentVerificationSchema,
    handler: ({ context, caller }) => getVerification(context, caller.id),
  }),
  defineRoute({
    method: 'get',
    path: '/student-claims',
    operationId: 'listPendingClaims',
    summary: "List other users' pending claims, oldest first",
    access: ['agent'],
    query: pageQuerySchema,
    result: createPageSchema(pendingClaimSchema),
    handler: ({ context, caller, query }) => listPendingClaims(context, caller.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/student-claims/:id/status',
    operationId: 'decideStudentClaim',
    summary: 'Verify or reject a pending claim, and delete its photo',
    access: ['agent'],
    params: idParamsSchema,
    body: claimDecisionSchema,
    result: studentClaimSchema,
    handler: ({ context, caller, params, body }) => decideClaim(context, caller.id, params.id, body),
  }),
];
